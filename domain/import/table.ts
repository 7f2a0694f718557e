import Papa from 'papaparse';

import { LIMITS } from '../limits';
import type { Work } from '../work';
import { figureIn } from './amounts';
import { dateIn } from './dates';

/** A row that is not blank, with the line of the file on which it starts. */
export type FileRow = { line: number; cells: string[] };

export type FileProblem = 'tooLarge' | 'tooManyRows' | 'notCsv' | 'noCosts';

const SEPARATORS = [',', ';', '\t', '|'];

/** How many characters are split in one step. */
const WINDOW = 2 ** 16;
const SAMPLE_LINES = 60;

/** Title, header and total lines do not count toward the limit. */
const SPARE_ROWS = 20;

/** The control characters of a binary file, or the start of a PDF, a web page or JSON. */
// eslint-disable-next-line no-control-regex
const NOT_CSV = /(?:[\0-\x08][^\0-\x08]*){2}|^\s*(?:%PDF|<|\{|OFXHEADER)/;

const lineBreaksIn = (text: string, from: number, to: number): number => {
  let count = 0;
  for (
    let at = text.indexOf('\n', from);
    at >= 0 && at < to;
    at = text.indexOf('\n', at + 1)
  ) {
    count += 1;
  }
  return count;
};

/** Drops the wrapping by which exports keep a spreadsheet from reading a cell as a number or formula. */
const clean = (cell: string): string => {
  const text = cell.trim();
  return text[0] === '=' || text[0] === "'"
    ? text.replace(/^="(.*)"$|^'(?=[=+\-@])/, '$1')
    : text;
};

/** A row of a statement: it has a date, and an amount in another cell. */
export const isEntry = (cells: readonly string[]): boolean => {
  const dateAt = cells.findIndex(cell => dateIn(cell));
  return (
    dateAt >= 0 && cells.some((cell, at) => at !== dateAt && figureIn(cell))
  );
};

/** Title lines mislead Papa's own guess, so this is the one that makes the most entries, then the most cells. */
const separatorOf = (text: string): string =>
  SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text.slice(0, WINDOW), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_LINES,
    });
    const entries = data.filter(cells => isEntry(cells.map(clean))).length;
    return { delimiter, entries, cells: data.flat().length };
  }).sort((a, b) => b.entries - a.entries || b.cells - a.cells)[0].delimiter;

/** Splits a file into rows. A quote that is never closed spoils only its own line. */
export function* splitRows(file: string): Work<FileRow[] | FileProblem> {
  if (NOT_CSV.test(file.slice(0, 1_000))) {
    return 'notCsv';
  }
  const text = file.replace(/\r\n?/g, '\n').replace(/[\0\ufeff]/g, '');
  const delimiter = separatorOf(text);
  const rows: FileRow[] = [];
  let at = 0;
  let line = 1;

  const take = (raw: string[], end: number): void => {
    const cells = raw.map(clean);
    if (cells.some(Boolean)) {
      rows.push({ line, cells });
    }
    line += lineBreaksIn(text, at, end);
    at = end;
  };

  const takeLine = (): void => {
    const end = text.indexOf('\n', at) + 1 || text.length;
    const cells = text.slice(at, end).split(delimiter);
    take(
      cells.map(cell => cell.trim().replace(/^"|"$/g, '')),
      end,
    );
  };

  while (at < text.length) {
    const start = at;
    Papa.parse<string[]>(text.slice(start, start + WINDOW), {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        const end = start + meta.cursor;
        const isCut = meta.cursor >= WINDOW;
        if (isCut || (errors.length > 0 && lineBreaksIn(text, at, end - 1))) {
          parser.abort();
        } else {
          take(data, end);
        }
      },
    });
    if (at === start) {
      takeLine();
    }
    if (rows.length > LIMITS.importRows + SPARE_ROWS) {
      return 'tooManyRows';
    }
    yield at / text.length;
  }
  return rows;
}
