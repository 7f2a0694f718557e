import { type Entity, ENTITY_PATHS } from '@domain/entities';
import type { Ledger, Shelf, Table } from '@domain/ledger/table';

import {
  patchBetween,
  type Identified,
  StoredShelf,
  textOf,
} from '../ledger/shelves';

/** Follows a shelf's key. */
const PATCH = '/patch';

/** A shelf is written whole again once its patch would pass this share of its rows. */
const MOST_PATCHED = 1 / 4;

/** For a shelf that is stored as a patch: the shelf whose text lies under it. */
const bases = new WeakMap<Shelf<Identified>, Shelf<Identified>>();

/** Takes texts by their paths, `<entity>/<shelf>`, and parses none. */
export const readShelves = (texts: ReadonlyMap<string, string>): Ledger => {
  const tables: Record<
    string,
    Record<string, Shelf<Identified>>
  > = Object.fromEntries(ENTITY_PATHS.map(entity => [entity, {}]));
  texts.forEach((text, path) => {
    const [entity, key] = path.split('/') as [Entity, string];
    if (entity in tables && !path.endsWith(PATCH)) {
      const base = new StoredShelf(entity, text);
      const patch = texts.get(path + PATCH);
      tables[entity][key] = patch ? new StoredShelf(entity, patch, base) : base;
      if (patch) {
        bases.set(tables[entity][key], base);
      }
    }
  });
  return tables as unknown as Ledger;
};

const diffShelf = (
  entries: Map<string, string | null>,
  path: string,
  stored: Shelf<Identified> | undefined,
  shelf: Shelf<Identified> | undefined,
): void => {
  const base = stored && (bases.get(stored) ?? stored);
  if (base && shelf) {
    const patch = patchBetween(base.rows, shelf.rows);
    const size = Math.max(patch.gone.length, patch.added.length);
    if (size <= MOST_PATCHED * base.rows.length) {
      entries.set(path + PATCH, JSON.stringify(patch));
      bases.set(shelf, base);
      return;
    }
  }
  entries.set(path, shelf ? textOf(shelf) : null);
  if (base !== stored) {
    entries.set(path + PATCH, null);
  }
  if (shelf) {
    bases.delete(shelf);
  }
};

/** Notes the shelves that are not the very ones stored: a small change as a patch, a large one whole. */
export const diffShelves = (
  entries: Map<string, string | null>,
  prefix: string,
  stored: Ledger,
  ledger: Ledger,
): void => {
  for (const entity of ENTITY_PATHS) {
    const [before, after]: Table<Identified>[] = [
      stored[entity],
      ledger[entity],
    ];
    for (const key of before === after
      ? []
      : Object.keys({ ...before, ...after })) {
      if (before[key] !== after[key]) {
        diffShelf(
          entries,
          `${prefix}${entity}/${key}`,
          before[key],
          after[key],
        );
      }
    }
  }
};
