import { remember } from '../remember';
import { type DayRange, isWithin, type Month, monthOf } from '../dates/days';
import {
  dayOfRecord,
  ENTITIES,
  type Entity,
  type ShelfKind,
  type RecordOf,
} from '../entities';
import { groupBy } from '../group';

/**
 * The records of one month and kind, in no set order. A shelf is never empty and never changes: an edit
 * replaces it. The store parses `rows` on first use, so read only the shelves you need.
 */
export type Shelf<T> = { readonly rows: readonly T[] };

/** Shelves by key: `2027-01`, `2027-01:spread`, or `undated`. */
export type Table<T> = Readonly<Record<string, Shelf<T>>>;

/** Everything that one account can see. */
export type Ledger = { readonly [E in Entity]: Table<RecordOf<E>> };

export type ShelfEntry<T> = { month: Month; kind: ShelfKind; shelf: Shelf<T> };

/** Phones and servers store these keys: docs/sync.md says what a change to them takes. */
export const shelfKeyOf = <E extends Entity>(
  entity: E,
  record: RecordOf<E>,
): string => {
  const day = dayOfRecord(entity, record);
  const kind = ENTITIES[entity].shelfKindOf?.(record as never);
  return `${day ? monthOf(day) : 'undated'}${kind ? `:${kind}` : ''}`;
};

const describeKeys = remember((table: Table<unknown>) =>
  Object.keys(table)
    .sort()
    .map(key => ({
      month: monthOf(key),
      kind: key.slice('2027-01:'.length),
      shelf: table[key],
    })),
);

/** A table's shelves, oldest month first. Listing them reads no rows. */
export const shelvesOf = <T>(table: Table<T>): readonly ShelfEntry<T>[] =>
  describeKeys(table) as ShelfEntry<T>[];

const shelvesByMonth = remember((table: Table<unknown>) =>
  groupBy(shelvesOf(table), ({ month }) => month),
);

/** Narrows what is read of a table. Every condition given must hold. */
export type Selection = {
  month?: Month;
  /** The whole of every month that it touches. */
  range?: DayRange;
  kinds?: readonly ShelfKind[];
  /** `spread` records are taken whatever the range, since they also count in other months. */
  withSpread?: boolean;
};

const select = <T>(
  table: Table<T>,
  { month, range, kinds, withSpread }: Selection,
): readonly ShelfEntry<T>[] => {
  const shelves = month
    ? ((shelvesByMonth(table).get(month) ?? []) as ShelfEntry<T>[])
    : shelvesOf(table);
  const first = range ? monthOf(range.from) : '';
  const last = range && monthOf(range.to);
  const found: ShelfEntry<T>[] = [];
  // From the newest, which most figures are about, so that they need not pass the whole past.
  for (let at = shelves.length - 1; at >= 0; at -= 1) {
    const entry = shelves[at];
    if (entry.month < first && !withSpread) {
      break;
    }
    const isInRange =
      (entry.month >= first && (!last || entry.month <= last)) ||
      (withSpread && entry.kind === 'spread');
    if (isInRange && (!kinds || kinds.includes(entry.kind))) {
      found.push(entry);
    }
  }
  return found.reverse();
};

/** The selected records, oldest month first. */
export const recordsIn = <T>(table: Table<T>, selection: Selection): T[] =>
  ([] as T[]).concat(
    ...select(table, selection).map(({ shelf }) => shelf.rows),
  );

const flatten = remember((table: Table<unknown>) => recordsIn(table, {}));

/** Reads the whole table: for the small ones, not for costs on a hot path. */
export const allRecords = <T>(table: Table<T>): readonly T[] =>
  flatten(table) as T[];

/** The records whose date field falls in a range. */
export const recordsWithin = <E extends Entity>(
  ledger: Ledger,
  entity: E,
  range: DayRange,
): RecordOf<E>[] =>
  recordsIn(ledger[entity] as Table<RecordOf<E>>, { range }).filter(record =>
    isWithin(dayOfRecord(entity, record) ?? '', range),
  );

/** The months in which the selected records are dated, oldest first. It reads no record. */
export const monthsWithRecords = (
  table: Table<unknown>,
  selection: Selection = {},
): Month[] => [...new Set(select(table, selection).map(({ month }) => month))];

/**
 * Makes a reader of summaries, oldest month first. Each sums up the records of one month and
 * kind, and is worked out again only once one of those changes.
 */
export const summarize = <T, Summary>(
  summaryOf: (records: readonly T[], month: Month, kind: ShelfKind) => Summary,
): ((table: Table<T>, selection?: Selection) => Summary[]) => {
  const summaries = new WeakMap<Shelf<T>, Summary>();
  return (table, selection = {}) =>
    select(table, selection).map(({ shelf, month, kind }) => {
      if (!summaries.has(shelf)) {
        summaries.set(shelf, summaryOf(shelf.rows, month, kind));
      }
      return summaries.get(shelf) as Summary;
    });
};

const indexShelf = remember(
  (shelf: Shelf<{ id: string }>) =>
    new Map(shelf.rows.map(record => [record.id, record])),
);

/** Looks through the newest shelves first. A dead link finds nothing. */
export const findRecord = <T extends { id: string }>(
  table: Table<T>,
  id: string | null | undefined,
): T | undefined => {
  const shelves = id ? shelvesOf(table) : [];
  for (let index = shelves.length - 1; index >= 0; index -= 1) {
    const record = indexShelf(shelves[index].shelf).get(id as string);
    if (record) {
      return record as T;
    }
  }
  return undefined;
};

const indexTable = remember(
  (table: Table<{ id: string }>) =>
    new Map(allRecords(table).map(record => [record.id, record])),
);

/** For many look-ups in a small table, such as each cost's event. */
export const recordsById = <T extends { id: string }>(
  table: Table<T>,
): ReadonlyMap<string, T> => indexTable(table) as Map<string, T>;

/** Nothing was logged yet. Preferences, categories and rates are not a log. */
export const isBlank = (ledger: Ledger): boolean =>
  Object.entries(ledger).every(
    ([entity, table]) =>
      ['preferences', 'categories', 'rates'].includes(entity) ||
      shelvesOf<unknown>(table).length === 0,
  );
