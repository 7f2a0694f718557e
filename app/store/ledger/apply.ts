import isEqual from 'fast-deep-equal';

import type { AnyRecord, Entity } from '@domain/entities';
import { groupBy } from '@domain/group';
import type { Ledger, Shelf, Table } from '@domain/ledger/table';

import { destinationOf, type Put, shelfOf } from './puts';
import { mayHold } from './shelves';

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

/** Like `findRecord`, but it parses only the shelf that holds the record. */
export const findRecord = (
  ledger: Ledger,
  entity: Entity,
  id: string,
): AnyRecord | undefined => locate(ledger[entity], [id], []).get(id)?.record;

const without = <T>(
  items: readonly T[],
  unwanted: ReadonlySet<T>,
): readonly T[] =>
  unwanted.size === 0 ? items : items.filter(item => !unwanted.has(item));

const applyToTable = (
  entity: Entity,
  table: Table<AnyRecord>,
  puts: Map<string, Put>,
  { areNew, onChange }: ApplyOptions,
): Table<AnyRecord> => {
  const arriving = groupBy(puts.values(), destinationOf);
  const places =
    areNew || Object.keys(table).length === 0
      ? new Map<string, Place>()
      : locate(table, puts.keys(), arriving.keys());

  const touched = new Set<string>();
  const leaving = new Set<AnyRecord>();
  const unchanged = new Set<Put>();
  places.forEach(({ key, record }, id) => {
    const put = puts.get(id) as Put;
    if (isEqual(record, put.record)) {
      unchanged.add(put);
    } else {
      leaving.add(record);
      touched.add(key);
    }
  });
  if (onChange) {
    puts.forEach((put, id) => {
      const before = places.get(id)?.record ?? null;
      if (before !== put.record && !unchanged.has(put)) {
        onChange({ entity, before, after: put.record });
      }
    });
  }
  arriving.forEach((arrivals, key) => {
    if (without(arrivals, unchanged).length > 0) {
      touched.add(key);
    }
  });
  if (touched.size === 0) {
    return table;
  }

  const next = { ...table };
  touched.forEach(key => {
    const kept = without(table[key]?.rows ?? [], leaving);
    const added = without(arriving.get(key) ?? [], unchanged);
    if (kept.length + added.length > 0) {
      next[key] = shelfOf(kept, added) as Shelf<AnyRecord>;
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
  const byEntity = new Map<Entity, Map<string, Put>>();
  for (const put of changes) {
    if (!byEntity.get(put.entity)?.set(put.id, put)) {
      byEntity.set(put.entity, new Map([[put.id, put]]));
    }
  }
  let next = ledger;
  byEntity.forEach((puts, entity) => {
    // A newer server may know entities that this app does not.
    const table: Table<AnyRecord> | undefined = ledger[entity];
    const changed = table && applyToTable(entity, table, puts, options);
    if (changed !== table) {
      next = { ...next, [entity]: changed };
    }
  });
  return next;
};
