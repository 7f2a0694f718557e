import isEqual from 'fast-deep-equal';

import type { AnyRecord, Entity } from '@domain/entities';
import { type Ledger, shelfKeyOf, type Table } from '@domain/ledger/table';
import type { Change } from '@domain/sync/wire';

import { mayHold } from './shelves';

type Put = Pick<Change, 'entity' | 'id' | 'record'>;
type Place = { key: string; record: AnyRecord };

/** How one record changed. Null stands for absent. */
export type Difference = {
  entity: Entity;
  before: AnyRecord | null;
  after: AnyRecord | null;
};

/** Finds records, reading the shelves where they are expected first, then from the newest. */
const locate = (
  table: Table<AnyRecord>,
  ids: Iterable<string>,
  expected: Iterable<string>,
): Map<string, Place> => {
  const missing = new Set(ids);
  const places = new Map<string, Place>();
  const search = (key: string): void => {
    for (const record of table[key]?.rows ?? []) {
      if (missing.delete(record.id)) {
        places.set(record.id, { key, record });
      }
    }
  };
  for (const key of expected) {
    search(key);
  }
  for (const key of missing.size > 0
    ? Object.keys(table).sort().reverse()
    : []) {
    if (missing.size > 0 && mayHold(table[key], missing)) {
      search(key);
    }
  }
  return places;
};

/** Like `findRow`, but it parses only the shelf that holds the record. */
export const findRecord = (
  ledger: Ledger,
  entity: Entity,
  id: string,
): AnyRecord | undefined => locate(ledger[entity], [id], []).get(id)?.record;

const without = (
  rows: readonly AnyRecord[],
  unwanted: ReadonlySet<AnyRecord | null>,
): readonly AnyRecord[] =>
  unwanted.size === 0 ? rows : rows.filter(row => !unwanted.has(row));

const applyToTable = (
  entity: Entity,
  table: Table<AnyRecord>,
  records: Map<string, AnyRecord | null>,
  { areNew, onChange }: ApplyOptions,
): Table<AnyRecord> => {
  const arriving = new Map<string, AnyRecord[]>();
  records.forEach(record => {
    if (record) {
      const key = shelfKeyOf(entity, record);
      const rows = arriving.get(key);
      rows ? rows.push(record) : arriving.set(key, [record]);
    }
  });
  const places =
    areNew || Object.keys(table).length === 0
      ? new Map<string, Place>()
      : locate(table, records.keys(), arriving.keys());

  const touched = new Set<string>();
  const leaving = new Set<AnyRecord>();
  const unchanged = new Set<AnyRecord | null>();
  places.forEach(({ key, record }, id) => {
    const after = records.get(id) ?? null;
    if (isEqual(record, after)) {
      unchanged.add(after);
    } else {
      leaving.add(record);
      touched.add(key);
    }
  });
  if (onChange) {
    records.forEach((after, id) => {
      const before = places.get(id)?.record ?? null;
      if (before !== after && !unchanged.has(after)) {
        onChange({ entity, before, after });
      }
    });
  }
  arriving.forEach((rows, key) => {
    if (without(rows, unchanged).length > 0) {
      touched.add(key);
    }
  });
  if (touched.size === 0) {
    return table;
  }

  const next = { ...table };
  touched.forEach(key => {
    const rows = without(table[key]?.rows ?? [], leaving).concat(
      without(arriving.get(key) ?? [], unchanged),
    );
    if (rows.length > 0) {
      next[key] = { rows };
    } else {
      delete next[key];
    }
  });
  return next;
};

type ApplyOptions = {
  /** None of the records is in the ledger yet, so none is looked for. */
  areNew?: boolean;
  onChange?: (difference: Difference) => void;
};

/** Puts and removes records; a record's last change wins. What is unchanged keeps its identity. */
export const applyChanges = (
  ledger: Ledger,
  changes: readonly Put[],
  options: ApplyOptions = {},
): Ledger => {
  const byEntity = new Map<Entity, Map<string, AnyRecord | null>>();
  for (const { entity, id, record } of changes) {
    if (!byEntity.get(entity)?.set(id, record)) {
      byEntity.set(entity, new Map([[id, record]]));
    }
  }
  let next = ledger;
  byEntity.forEach((records, entity) => {
    // A newer server may know entities that this app does not.
    const table: Table<AnyRecord> | undefined = ledger[entity];
    const changed = table && applyToTable(entity, table, records, options);
    if (changed !== table) {
      next = { ...next, [entity]: changed };
    }
  });
  return next;
};
