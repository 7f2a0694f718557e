import type { DateTime } from '../dates/days';
import type { Entity } from '../entities';
import { groupBy } from '../group';

/** What a device keeps of an import, so that it can be undone. */
export type ImportEntry = {
  id: string;
  /** The names of its files. */
  name: string;
  at: DateTime;
  /** The records that it added. Each list is one text, which a launch reads many times quicker. */
  ids: Partial<Record<Entity, string>>;
};

export const importedIds = (
  added: readonly { entity: Entity; id: string }[],
): ImportEntry['ids'] =>
  Object.fromEntries(
    [...groupBy(added, ({ entity }) => entity)].map(([entity, records]) => [
      entity,
      [...new Set(records.map(({ id }) => id))].join(' '),
    ]),
  );

export const idsIn = (entry: ImportEntry, entity: Entity): string[] =>
  entry.ids[entity]?.split(' ') ?? [];
