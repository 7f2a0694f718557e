import type { Work } from '../work';
import {
  currencyNamed,
  type WrittenAmount,
  figureIn,
  minorUnitsOf,
} from './amounts';
import { dateIn, serialAsDay } from './dates';
import { HEAD_ROWS, headerAt, rowsUnder } from './header';
import { addsUpToNothing } from './shares';
import { type FileProblem, isEntry, type FileRow, splitRows } from './table';
import {
  CARD_HEADERS,
  HEADER_PARTS,
  HEADERS,
  KNOWN_HEADERS,
  MARKER_HEADERS,
  MARKER_OF,
  type ColumnRole,
  wordOf,
} from './words';

/** Each role's place in a row. */
export type ColumnPlaces = Partial<Record<ColumnRole, number>>;

/** A file, with what its columns hold. */
export type FileLayout = {
  /** The same for every export of one bank or app. */
  key: string;
  /** Empty when the file has none. */
  header: string[];
  /** Those under the header. */
  rows: FileRow[];
  /** The first of them that have a date and an amount. */
  sample: string[][];
  columns: ColumnPlaces;
  markers: number[];
  /** The columns of the people in a group's export, with what each paid less their share. */
  people: number[];
  isCard: boolean;
  isJapanese: boolean;
  /** As its header names it, such as in `Betrag (€)`. */
  currency: string | null;
};

const SAMPLE_ROWS = 200;
const MOST_COLUMNS = 100;
const MONEY = ['amount', 'out', 'in'] as const;
const ROLES = Object.keys(HEADERS) as ColumnRole[];
const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff]/;
const CODE = /\b[A-Z]{3}\b|[€£円]|\b(?:euros?|EUROS?)\b/g;

const filled = (sample: readonly string[][], at: number): string[] =>
  sample.map(cells => cells[at]).filter(cell => cell && cell !== '-');

const mostly = (cells: string[], test: (cell: string) => unknown): boolean =>
  cells.filter(test).length > cells.length / 2;

export const figuresAt = (
  sample: readonly string[][],
  at = -1,
): WrittenAmount[] => filled(sample, at).flatMap(cell => figureIn(cell) ?? []);

/** In a file with a currency column, the columns of amounts under names, if each row of them adds up to nothing. */
const peopleIn = (words: string[], sample: string[][]): number[] => {
  const currencyAt = sample[0]?.findIndex(currencyNamed) ?? -1;
  // In another language, the cost is the amount before the currency.
  const first = words.some(word => HEADERS.amount.includes(word))
    ? 0
    : currencyAt;
  const places = words.flatMap((word, at) =>
    at >= first &&
    word &&
    !KNOWN_HEADERS.has(word) &&
    mostly(filled(sample, at), figureIn)
      ? at
      : [],
  );
  const isBalanced = (cells: string[]): boolean =>
    addsUpToNothing(
      places.map(at => {
        const figure = figureIn(cells[at] ?? '');
        return (figure && minorUnitsOf(figure, 'USD', null)) ?? NaN;
      }),
    );
  return currencyAt >= 0 &&
    places.some(at =>
      figuresAt(sample, at).some(figure => figure.isNegative),
    ) &&
    sample.filter(isBalanced).length > sample.length / 2
    ? places
    : [];
};

const byHeader = (words: string[], sample: string[][]): ColumnPlaces => {
  const columns: ColumnPlaces = {};
  const isFree = (at: number): boolean => !Object.values(columns).includes(at);
  const fits = (role: ColumnRole, at: number): boolean => {
    const cells = filled(sample, at);
    if (MONEY.some(money => money === role)) {
      return cells.length === 0 || mostly(cells, figureIn);
    }
    if (role === 'date') {
      return mostly(cells, cell => dateIn(serialAsDay(cell)));
    }
    const isMarker = MARKER_HEADERS.includes(words[at]);
    if (role === 'payee' || role === 'memo') {
      return (
        (role === 'memo' || cells.length > 0) &&
        !(isMarker && words.includes('description'))
      );
    }
    return true;
  };
  const assign = (role: ColumnRole, places: number[]): void => {
    const place = places.find(at => at >= 0 && isFree(at) && fits(role, at));
    if (place !== undefined) {
      columns[role] ??= place;
    }
  };
  const placesOf = (role: ColumnRole): number[] =>
    HEADERS[role].map(word => words.indexOf(word));

  ROLES.forEach(role => assign(role, placesOf(role)));
  assign('memo', placesOf('payee'));
  for (const [role, part] of Object.entries(HEADER_PARTS)) {
    const isNeeded =
      !MONEY.some(money => money === role) ||
      (columns.amount ?? columns[role === 'in' ? 'in' : 'out']) === undefined;
    if (isNeeded) {
      assign(
        role as ColumnRole,
        words.flatMap((word, at) => (part.test(word) ? at : [])),
      );
    }
  }
  return columns;
};

/** How much a column looks like amounts, as against account, cheque or row numbers. */
const moneyScore = (sample: string[][], at: number): number => {
  const figures = figuresAt(sample, at);
  const some = (test: (figure: WrittenAmount) => unknown): number =>
    Number(figures.some(test));
  const values = figures.map(({ digits }) => Number(digits));
  const stepsBy = (step: number): number =>
    Number(
      values.length > 1 &&
        values.every((value, row) => value === values[0] + row * step),
    );
  return mostly(filled(sample, at), figureIn)
    ? 3 +
        2 * some(({ digits, unit }) => unit || /\D/.test(digits)) +
        some(({ isNegative }) => isNegative) -
        2 * some(({ digits }) => /^0\d|^\d{10}/.test(digits)) -
        stepsBy(0) -
        stepsBy(1)
    : 0;
};

/** Fills the roles that the header leaves open by what the cells hold. */
const byCells = (named: ColumnPlaces, sample: string[][]): ColumnPlaces => {
  const columns = { ...named };
  const width = Math.max(0, ...sample.map(cells => cells.length));
  const places = Array.from(Array(Math.min(width, MOST_COLUMNS)).keys());
  const isDate = (at: number): boolean => mostly(filled(sample, at), dateIn);
  const best = (score: (at: number) => number): number | undefined =>
    places
      .filter(at => !Object.values(columns).includes(at) && !isDate(at))
      .map(at => ({ at, value: score(at) }))
      .filter(({ value }) => value > 0)
      .sort((a, b) => b.value - a.value)[0]?.at;
  const hasMoney = (cell: string = ''): boolean => /[1-9１-９]/.test(cell);
  const takeTurns = (at: number): boolean =>
    moneyScore(sample, at) > 0 &&
    moneyScore(sample, at + 1) > 0 &&
    sample.some(cells => hasMoney(cells[at + 1])) &&
    sample.every(cells => hasMoney(cells[at]) !== hasMoney(cells[at + 1]));

  columns.date ??= places.find(isDate);
  if ((columns.amount ?? columns.out) === undefined) {
    const out = best(at => Number(takeTurns(at)));
    Object.assign(
      columns,
      out === undefined
        ? { amount: best(at => moneyScore(sample, at)) }
        : { out, in: out + 1 },
    );
  }
  if (named.date === undefined) {
    columns.currency ??= best(at =>
      Number(mostly(filled(sample, at), cell => currencyNamed(cell) === cell)),
    );
  }
  if ((columns.payee ?? columns.memo ?? columns.category) === undefined) {
    columns.payee = best(
      at =>
        [...new Set(filled(sample, at))].join('').replace(/[\d\s!-@]/g, '')
          .length,
    );
  }
  return columns;
};

/** The columns that say what kind of row each is: by their header, or since every cell says in or out. */
const markersIn = (words: string[], sample: string[][]): number[] =>
  (sample[0] ?? []).flatMap((first, at) => {
    const said = new Set(
      sample.map(cells => MARKER_OF.get(wordOf(cells[at] ?? ''))),
    );
    // One letter in every row, such as C, can mean anything.
    const isMarked =
      !said.has(undefined) && (first.length > 1 || said.size > 1);
    return MARKER_HEADERS.includes(words[at]) ||
      (!KNOWN_HEADERS.has(words[at]) && isMarked)
      ? at
      : [];
  });

/** A currency that only some rows have, each just after a second amount, is that of a price abroad. */
const isPriceAbroad = (columns: ColumnPlaces, sample: string[][]): boolean => {
  const at = columns.currency ?? 0;
  const abroad = sample.filter(cells => currencyNamed(cells[at] ?? ''));
  return (
    abroad.length < sample.length &&
    !Object.values(columns).includes(at - 1) &&
    figuresAt(abroad, at - 1).length === abroad.length
  );
};

/** Some files give an amount twice: signed, and again under in or out. */
const withOneAmount = (
  columns: ColumnPlaces,
  sample: string[][],
): ColumnPlaces => {
  const { amount, out, in: incoming, ...rest } = columns;
  const isSigned = figuresAt(sample, amount).some(figure => figure.isNegative);
  return amount === undefined ||
    (out !== undefined && incoming !== undefined && !isSigned)
    ? { ...rest, out, in: incoming }
    : { ...rest, amount };
};

const layoutOf = (all: readonly FileRow[]): FileLayout => {
  const at = headerAt(all);
  const header = all[at]?.cells ?? [];
  const words = header.map(wordOf);
  const first = all.slice(0, HEAD_ROWS).findIndex(row => isEntry(row.cells));
  const rows = at < 0 ? all.slice(Math.max(first, 0)) : rowsUnder(header, all);
  const head = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const sample = head.some(isEntry) ? head.filter(isEntry) : head;
  const people = peopleIn(words, sample);
  const named = byHeader(words, sample);
  if (people.length > 0 && named.amount === undefined) {
    const [amount, currency] = [people[0] - 2, people[0] - 1];
    Object.assign(named, { payee: 1, category: 2, amount, currency });
  }
  const columns = withOneAmount(byCells(named, sample), sample);
  const moneyHeader = header[columns.amount ?? columns.out ?? -1] ?? '';
  const currency =
    moneyHeader.match(CODE)?.map(currencyNamed).find(Boolean) ?? null;
  if (currency || isPriceAbroad(columns, sample)) {
    delete columns.currency;
  }
  return {
    // Some cards name a month in their headers.
    key:
      words.join().replace(/\d/g, '') ||
      `${sample[0]?.length} ${JSON.stringify(columns)}`,
    header,
    rows,
    sample,
    columns,
    markers: markersIn(words, sample),
    people,
    isCard: words.some(word => CARD_HEADERS.includes(word)),
    isJapanese: JAPANESE.test(words[columns.date ?? -1] ?? ''),
    currency,
  };
};

/** Splits a file and finds its columns, or says why it holds no costs. */
export function* openFile(text: string): Work<FileLayout | FileProblem> {
  const rows = yield* splitRows(text);
  if (typeof rows === 'string') {
    return rows;
  }
  const layout = layoutOf(rows);
  const { date, amount, out } = layout.columns;
  return layout.rows.length === 0 ||
    date === undefined ||
    (amount ?? out) === undefined
    ? 'noCosts'
    : layout;
}
