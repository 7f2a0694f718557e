import { isEntry, type FileRow } from './table';
import { KNOWN_HEADERS, wordOf } from './words';

/** How far down a header is looked for. */
export const HEAD_ROWS = 60;

/** A row that has this many of the header's words heads another part of the file. */
const LEAST_SHARED = 3;

/** The row with the most header words. In another language, the row of words just above the entries. */
export const headerAt = (rows: readonly FileRow[]): number => {
  const head = rows.slice(0, HEAD_ROWS).map(({ cells }) => cells);
  const scores = head.map(cells =>
    isEntry(cells)
      ? 0
      : cells.filter(cell => KNOWN_HEADERS.has(wordOf(cell))).length,
  );
  const best = Math.max(...scores);
  const first = head.findIndex(isEntry);
  const above = head[first - 1];
  if (best >= 2) {
    return scores.indexOf(best);
  }
  return above &&
    above.filter(Boolean).length >= head[first].filter(Boolean).length &&
    !above.some(cell => /\d/.test(cell))
    ? first - 1
    : -1;
};

/** The rows under a header. Where a file has parts with headers of their own, their cells move to this one's columns. */
export const rowsUnder = (
  header: string[],
  all: readonly FileRow[],
): FileRow[] => {
  const heading = header.join();
  const names = new Set(header.filter(Boolean));
  const rows: FileRow[] = [];
  let arrange: ((row: FileRow) => FileRow) | undefined;
  for (const row of all) {
    const { cells } = row;
    if (cells[0] === header[0] && cells.join() === heading) {
      arrange = same => same;
    } else if (
      !cells.some(cell => /\d/.test(cell)) &&
      cells.filter(cell => names.has(cell)).length >= LEAST_SHARED
    ) {
      const places = header.map(name => cells.indexOf(name));
      arrange = other => ({
        line: other.line,
        cells: places.map(at => other.cells[at] ?? ''),
      });
    } else if (arrange) {
      rows.push(arrange(row));
    }
  }
  return rows;
};
