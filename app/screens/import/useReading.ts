import { useCallback, useMemo, useState } from 'react';

import {
  type FilesRead,
  type Opened,
  openFiles,
  readFiles,
  type TextFile,
} from '@domain/import/files';
import type { Answers } from '@domain/import/read';
import { useDeviceStorage } from '@hooks/useDeviceStorage';
import { useImports } from '@hooks/useImports';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import { useWork } from '@hooks/useWork';

/** What the user chose for a layout. The year belongs to one file, and is not among them. */
type Chosen = Omit<Answers, 'year'> & { takesRefunds?: boolean };

export type FileReading = Opened &
  FilesRead & {
    /** From 0 to 1. Null once all is read by the current answers. */
    progress: number | null;
    answers: Answers[];
    /** Holds for every file of the same layout, but for the year. */
    answer(file: number, answers: Answers): void;
    takesRefunds: boolean;
    setTakesRefunds(value: boolean): void;
    /** Keeps the choices for the next file of each layout. */
    remember(): Promise<boolean>;
  };

const KEY = 'importLayouts';
const NOT_OPEN: Opened = { files: [], refused: [] };
const NOT_READ: FilesRead = { readings: [], candidates: null };
const OPENING_SHARE = 0.25;

/** Reads files a step at a time, and again whenever an answer changes. */
export const useReading = (texts: readonly TextFile[]): FileReading => {
  const device = useDeviceStorage();
  // As it was when the files were chosen, so that a sync does not start the reading over.
  const [account] = useState({
    ledger: useLedger(),
    userId: useViewer().userId,
    history: useImports().history,
  });
  const [chosen, setChosen] = useState(
    () => device.get<Record<string, Chosen>>(KEY) ?? {},
  );
  const [years, setYears] = useState<Record<number, number>>({});
  const [refunds, setTakesRefunds] = useState<boolean>();

  const opening = useWork(useCallback(() => openFiles(texts), [texts]));
  const { files, refused } = opening.result ?? NOT_OPEN;
  const answers = useMemo(
    () =>
      files.map(({ layout }, file) => ({
        ...chosen[layout.key],
        year: years[file],
      })),
    [files, chosen, years],
  );
  const reading = useWork(
    useCallback(
      () => readFiles(files, answers, account),
      [files, answers, account],
    ),
  );
  const takesRefunds =
    refunds ?? (files.length > 0 && answers.every(each => each.takesRefunds));

  return {
    files,
    refused,
    ...(reading.result?.readings.length ? reading.result : NOT_READ),
    progress:
      opening.progress === null
        ? reading.progress &&
          OPENING_SHARE + reading.progress * (1 - OPENING_SHARE)
        : opening.progress * OPENING_SHARE,
    answers,
    answer: (file, { year, ...rest }) => {
      const { key } = files[file].layout;
      if (year) {
        setYears({ ...years, [file]: year });
      } else {
        setChosen({ ...chosen, [key]: { ...chosen[key], ...rest } });
      }
    },
    takesRefunds,
    setTakesRefunds,
    remember: () => {
      const kept = { ...chosen };
      for (const { layout } of files) {
        kept[layout.key] = { ...chosen[layout.key], takesRefunds };
      }
      return device.set(KEY, kept);
    },
  };
};
