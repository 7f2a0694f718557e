import { type Entity, ENTITY_PATHS, type RecordOf } from '../entities';
import { type Ledger, shelfKeyOf } from './table';

export type RecordLists = { [E in Entity]?: readonly RecordOf<E>[] };

/** Shelves plain lists of records. */
export const ledgerOf = (records: RecordLists): Ledger =>
  Object.fromEntries(
    ENTITY_PATHS.map(entity => {
      const table: Record<string, { rows: unknown[] }> = {};
      for (const record of records[entity] ?? []) {
        (table[shelfKeyOf(entity, record)] ??= { rows: [] }).rows.push(record);
      }
      return [entity, table];
    }),
  ) as unknown as Ledger;
