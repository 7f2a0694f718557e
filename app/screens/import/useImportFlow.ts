import { useEffect, useRef, useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { TextFile } from '@domain/import/files';
import type { ImportEntry } from '@domain/import/history';
import { type Spelling, spellingsOf } from '@domain/import/spellings';
import { LIMITS } from '@domain/limits';
import { type ImportItem, useImports } from '@hooks/useImports';
import { useEarlierCopy } from '@hooks/useLeftCopies';
import { refusalText } from '@hooks/useRecordActions';
import { decodeTexts } from '@libs/decode';
import { pickFiles } from '@libs/filePicker';
import { logError } from '@libs/log';

import { refusedText } from './words';

/** A file, with its spellings for as long as the user has yet to choose one. */
type ChosenFile = TextFile & { spellings?: Spelling[] };

export type ImportFlow = {
  /** The files on preview. None before they are chosen, and after they are stored. */
  files: ChosenFile[];
  /** Counts the times that files were chosen, so that each starts afresh. */
  round: number;
  /** What is under way. */
  busy: { step: 'reading' | 'storing'; share: number } | null;
  error: string | null;
  /** What was last stored. */
  stored: ImportEntry | null;
  choose(): Promise<void>;
  spell(file: ChosenFile, spelling: Spelling): void;
  store(savings: ImportItem[]): Promise<boolean>;
  /** Stops what is under way, and leaves nothing of it. */
  cancel(): void;
  /** Puts the files away. */
  close(): void;
};

/** The way from choosing files to storing them. Leaving the screen cancels it. It can start with the device's copy of an earlier account. */
export const useImportFlow = (startsWithCopy: boolean): ImportFlow => {
  const { t } = useTranslation();
  const { importAll } = useImports();
  const [files, setFiles] = useState<ChosenFile[]>([]);
  const [round, setRound] = useState(0);
  const [busy, setBusy] = useState<ImportFlow['busy']>(null);
  const [error, setError] = useState<string | null>(null);
  const [stored, setStored] = useState<ImportEntry | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const earlier = useEarlierCopy();
  const [copy] = useState(startsWithCopy ? earlier : null);
  useEffect(() => {
    copy?.read().then(
      ({ text }) => setFiles([{ name: t('dataExport.left.name'), text }]),
      failure => {
        logError('The earlier account could not be read', failure);
        setError(t('common.loadFailed'));
      },
    );
  }, [copy, t]);

  const begin = (step: 'reading' | 'storing'): AbortSignal => {
    running.current?.abort();
    running.current = new AbortController();
    setError(null);
    setStored(null);
    setBusy({ step, share: 0 });
    return running.current.signal;
  };

  const readChosen = async (): Promise<void> => {
    const picked = await pickFiles();
    if (picked.reduce((sum, { size }) => sum + size, 0) > LIMITS.importBytes) {
      const name = picked.map(file => file.name).join(', ');
      setError(refusedText({ name, problem: 'tooLarge' }));
    } else if (picked.length > 0) {
      const signal = begin('reading');
      const texts: ChosenFile[] = [];
      for (const { name, read } of picked) {
        const spellings = spellingsOf(await decodeTexts(await read()));
        const { text } = spellings[0];
        texts.push(
          spellings.length > 1 ? { name, text, spellings } : { name, text },
        );
        if (signal.aborted) {
          return;
        }
      }
      setFiles(texts);
      setRound(round + 1);
      setBusy(null);
    }
  };

  return {
    files,
    round,
    busy,
    error,
    stored,
    choose: () =>
      readChosen().catch(failure => {
        logError('A file could not be read', failure);
        setBusy(null);
        setError(t('dataImport.unopened'));
      }),
    spell: (file, { text }) =>
      setFiles(
        files.map(each => (each === file ? { name: file.name, text } : each)),
      ),
    store: async savings => {
      const signal = begin('storing');
      const result = await importAll(
        files.map(file => file.name).join(', '),
        savings,
        { signal, onProgress: share => setBusy({ step: 'storing', share }) },
      );
      setBusy(null);
      if (result.ok) {
        setStored(result.entry);
        setFiles([]);
        if (round === 0) {
          copy?.dismiss();
        }
      } else if (!('isCancelled' in result)) {
        setError(refusalText(result));
      }
      return result.ok;
    },
    cancel: () => {
      running.current?.abort();
      setBusy(null);
    },
    close: () => {
      setError(null);
      setFiles([]);
    },
  };
};
