import { type DayRange, isWithin, type Month, monthOf } from '../dates/days';
import {
  dayOfRecord,
  ENTITIES,
  type Entity,
  type ShelfKind,
  type RecordOf,
} from '../entities';

/**
 * The records of one month and mark, in no set order. A shelf never changes: an edit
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

/** Remembers a result for as long as the shelf, table or record it came from lives. */
export const remember = <Source extends object, Result>(
  compute: (source: Source) => Result,
): ((source: Source) => Result) => {
  const results = new WeakMap<Source, Result>();
  return source => {
    if (!results.has(source)) {
      results.set(source, compute(source));
    }
    return results.get(source) as Result;
  };
};

const describeKeys = remember((table: Table<unknown>) =>
  Object.keys(table)
    .sort()
    .map(key => {
      const [month, kind = ''] = key.split(':');
      return { month, kind, shelf: table[key] };
    }),
);

/** A table's shelves, oldest month first. Listing them reads no rows. */
export const shelvesOf = <T>(table: Table<T>): readonly ShelfEntry<T>[] =>
  describeKeys(table) as ShelfEntry<T>[];

const flatten = remember((table: Table<unknown>) =>
  shelvesOf(table).flatMap(({ shelf }) => shelf.rows),
);

/** Reads every shelf: for the small tables, not for costs on a hot path. */
export const allRows = <T>(table: Table<T>): readonly T[] =>
  flatten(table) as T[];

export const markedRows = <T>(table: Table<T>, ...kinds: ShelfKind[]): T[] =>
  shelvesOf(table).flatMap(({ kind, shelf }) =>
    kinds.includes(kind) ? shelf.rows : [],
  );

/** The records whose date field falls in a range. */
export const rowsWithin = <E extends Entity>(
  ledger: Ledger,
  entity: E,
  range: DayRange,
): RecordOf<E>[] =>
  shelvesOf(ledger[entity] as Table<RecordOf<E>>)
    .filter(
      ({ month }) => month >= monthOf(range.from) && month <= monthOf(range.to),
    )
    .flatMap(({ shelf }) => shelf.rows)
    .filter(record => isWithin(dayOfRecord(entity, record) ?? '', range));

const indexShelf = remember(
  (shelf: Shelf<{ id: string }>) =>
    new Map(shelf.rows.map(row => [row.id, row])),
);

/** Looks through the newest shelves first. A dead link finds nothing. */
export const findRow = <T extends { id: string }>(
  table: Table<T>,
  id: string | null | undefined,
): T | undefined => {
  const shelves = id ? shelvesOf(table) : [];
  for (let index = shelves.length - 1; index >= 0; index -= 1) {
    const row = indexShelf(shelves[index].shelf).get(id as string);
    if (row) {
      return row as T;
    }
  }
  return undefined;
};

const indexTable = remember(
  (table: Table<{ id: string }>) =>
    new Map(allRows(table).map(row => [row.id, row])),
);

/** For many look-ups in a small table, such as each cost's event. */
export const rowsById = <T extends { id: string }>(
  table: Table<T>,
): ReadonlyMap<string, T> => indexTable(table) as Map<string, T>;

/** Nothing was logged yet. Preferences are not a log. */
export const isBlank = (ledger: Ledger): boolean =>
  Object.entries(ledger).every(
    ([entity, table]) =>
      entity === 'preferences' ||
      Object.values(table).every(shelf => shelf.rows.length === 0),
  );
