import { rememberByText } from '../remember';
import { between, forEachOf, type Work } from '../work';
import { currencyNamed, figureIn } from './amounts';
import {
  dateIn,
  type DateOrder,
  daysOfRows,
  orderOf,
  serialAsDay,
  type WrittenDate,
} from './dates';
import { type MoneyDirection, directionOf, moneyColumnOf } from './direction';
import { cellAt, readEntries, type Entry } from './entries';
import { type ColumnPlaces, figuresAt, type FileLayout } from './layout';
import { peopleNamed } from './shares';
import { DITTO, type ColumnRole, TOTAL_TEXT } from './words';

/** What the user has said about a file. */
export type Answers = {
  order?: DateOrder;
  /** Of the latest row. */
  year?: number;
  currency?: string;
  /** Their name among a group's people. */
  me?: string;
  columns?: ColumnPlaces;
  costsArePositive?: boolean;
};

/** What a file cannot tell. */
export type FileQuestion = 'order' | 'year' | 'currency' | 'me';

export type Reading = MoneyDirection & {
  /** The answered ones too. */
  questions: FileQuestion[];
  people: string[];
  /** None until every question is answered. */
  entries: Entry[];
};

/** The columns that the user can reassign. */
export const CHOSEN_ROLES = [
  'date',
  'amount',
  'out',
  'in',
  'currency',
  'payee',
  'memo',
  'category',
] as const;

/** A column has one role, and a file has either an amount or its money out and in. */
export const withColumn = (
  columns: ColumnPlaces,
  role: ColumnRole,
  at: number | undefined,
): ColumnPlaces => {
  const rivals =
    { amount: ['out', 'in'], out: ['amount'] }[role as string] ?? [];
  const kept = Object.entries(columns).filter(
    ([other, place]) =>
      at === undefined || (place !== at && !rivals.includes(other)),
  );
  return { ...Object.fromEntries(kept), [role]: at };
};

const fullDateIn = (cell: string): WrittenDate | null =>
  /\d\D\d+\D\d/.test(cell) ? dateIn(cell) : null;

/**
 * Whether a row with no date is one more purchase of the day above. A sum is not, nor what follows
 * a blank line, nor a planned payment, which has its date in another column.
 */
const continuesDay = (
  { rows, columns }: FileLayout,
  index: number,
): boolean => {
  const { line, cells } = rows[index];
  const above = rows[index - 1];
  return (
    line === above.line + above.cells.join().split('\n').length &&
    cells.some(
      cell => /[^\d\s-]/.test(cell) && !figureIn(cell) && !currencyNamed(cell),
    ) &&
    !cells.some(
      (cell, at) =>
        (at !== columns.memo || !cellAt(cells, columns.payee)) &&
        (TOTAL_TEXT.test(cell) || fullDateIn(cell)),
    )
  );
};

function* datesOf(layout: FileLayout): Work<(WrittenDate | null)[]> {
  const dateOf = rememberByText(cell =>
    dateIn(serialAsDay(cell), layout.isJapanese),
  );
  const dates: (WrittenDate | null)[] = [];
  yield* forEachOf(layout.rows, ({ cells }, index) => {
    const cell = cellAt(cells, layout.columns.date).replace(/ \d\d:.*/, '');
    const above = dates[index - 1];
    const isSameDay = above && DITTO.test(cell) && continuesDay(layout, index);
    dates.push(isSameDay ? above : dateOf(cell));
  });
  return dates;
}

/** The first in the currency column. A column with gaps names only the exceptions. */
const listedCurrency = (layout: FileLayout): string | null => {
  const listed = layout.sample
    .filter(cells => /[1-9]/.test(cellAt(cells, moneyColumnOf(layout))))
    .map(cells => cellAt(cells, layout.columns.currency));
  return listed.every(Boolean)
    ? currencyNamed(
        listed[0] ?? cellAt(layout.sample[0] ?? [], layout.columns.currency),
      )
    : null;
};

/** The currency that the signs beside a file's amounts agree on. */
const signedCurrency = (layout: FileLayout): string | null => {
  const { columns, sample, isJapanese } = layout;
  const [unit, other] = new Set(
    [moneyColumnOf(layout), columns.in, columns.balance]
      .flatMap(at => figuresAt(sample, at))
      .map(figure => figure.unit)
      .filter(Boolean),
  );
  if (!unit || other) {
    return null;
  }
  return unit === '¥' && isJapanese ? 'JPY' : currencyNamed(unit);
};

/** Reads a file's rows, once the user has answered what it cannot tell. */
export function* read(found: FileLayout, answers: Answers): Work<Reading> {
  const layout = { ...found, columns: answers.columns ?? found.columns };
  const { sample, header } = layout;
  const dates = yield* between(0, 0.2, datesOf(layout));
  const written = [...new Set(dates)].filter(date => date !== null);
  // A posting date can show the order where the purchase's does not.
  const others = sample.flat().flatMap(cell => fullDateIn(cell) ?? []);
  const told = {
    order: orderOf(written) ?? orderOf([...written, ...others]),
    year: written.some(date => (date.dmy ?? date.mdy)?.year === null)
      ? null
      : 0,
    currency:
      listedCurrency(layout) ?? layout.currency ?? signedCurrency(layout),
    me: layout.people.length > 0 ? null : '',
  };
  const questions = (Object.keys(told) as FileQuestion[]).filter(
    question => told[question] === null,
  );
  const people = peopleNamed(layout.people.map(at => header[at]));
  const direction =
    answers.costsArePositive === undefined
      ? directionOf(layout)
      : {
          costsArePositive: answers.costsArePositive,
          isDirectionGuessed: false,
        };
  const reading = { questions, people, ...direction, entries: [] };
  const isOpen = (question: FileQuestion): boolean =>
    question === 'me' ? !people.includes(answers.me ?? '') : !answers[question];
  if (questions.some(isOpen)) {
    return reading;
  }
  const order = told.order ?? (answers.order as DateOrder);
  const days = daysOfRows(
    dates.map(date => date?.[order]),
    answers.year ?? 0,
  );
  const entries = yield* between(
    0.2,
    1,
    readEntries(layout, days, {
      currency: told.currency ?? (answers.currency as string),
      me: answers.me,
      costsArePositive: direction.costsArePositive,
    }),
  );
  return { ...reading, entries };
}
