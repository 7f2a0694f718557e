import type { Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { between, type Work } from '../work';
import type { ImportEntry } from './history';
import { type FileLayout, openFile } from './layout';
import { type Candidate, candidatesOf } from './match';
import { type Answers, read, type Reading } from './read';
import type { FileProblem } from './table';

export type TextFile = { name: string; text: string };
export type OpenFile = { name: string; layout: FileLayout };
export type RefusedFile = { name: string; problem: FileProblem };

export type Opened = { files: OpenFile[]; refused: RefusedFile[] };

/** Opens the files of one import. The limit on rows holds for them together. */
export function* openFiles(texts: readonly TextFile[]): Work<Opened> {
  const opened: Opened = { files: [], refused: [] };
  let rows = 0;
  for (const [index, { name, text }] of texts.entries()) {
    const layout = yield* between(
      index / texts.length,
      (index + 1) / texts.length,
      openFile(text),
    );
    if (typeof layout === 'string') {
      opened.refused.push({ name, problem: layout });
    } else if (rows + layout.rows.length > LIMITS.importRows) {
      opened.refused.push({ name, problem: 'tooManyRows' });
    } else {
      rows += layout.rows.length;
      opened.files.push({ name, layout });
    }
  }
  return opened;
}

type Account = {
  ledger: Ledger;
  userId: string;
  history: readonly ImportEntry[];
};

export type FilesRead = {
  readings: Reading[];
  /** Null while a question is open. */
  candidates: Candidate[] | null;
};

/** Reads each file by its answers, and sets the rows beside what the account holds. */
export function* readFiles(
  files: readonly OpenFile[],
  answers: readonly Answers[],
  { ledger, userId, history }: Account,
): Work<FilesRead> {
  const readings: Reading[] = [];
  for (const [index, { layout }] of files.entries()) {
    readings.push(
      yield* between(
        index / files.length / 2,
        (index + 1) / files.length / 2,
        read(layout, answers[index]),
      ),
    );
  }
  const entries = readings.map(reading => reading.entries);
  const candidates = entries.every(rows => rows.length > 0)
    ? yield* between(0.5, 1, candidatesOf(entries, ledger, userId, history))
    : null;
  return { readings, candidates };
}
