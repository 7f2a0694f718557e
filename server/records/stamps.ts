import { ENTITIES, type Entity } from '@domain/entities';
import { recordFields } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';

import type { Edit } from './edit';
import type { Stored } from './stored';

export const MAX_AHEAD_MS = 5 * 60_000;

export type Stamp = {
  time: number;
  text: string;
  /** The stamps to remember as replaced. */
  ahead: number[] | undefined;
};

export const latestOf = (stored: Stored | undefined): number =>
  stored ? Date.parse(stored.updatedAt) : -Infinity;

/** The stamp that an edit is judged by, or null for the repeat of one whose stamp was replaced. */
export const stampOf = (
  { updatedAt }: Edit,
  stored: Stored | undefined,
  now: number,
): Stamp | null => {
  const ahead = stored?.history.ahead;
  const given = updatedAt ? Date.parse(updatedAt) : NaN;
  if (ahead?.includes(given)) {
    return null;
  }
  if (updatedAt && given <= now + MAX_AHEAD_MS) {
    return { time: given, text: updatedAt, ahead };
  }
  const time = Math.max(now, latestOf(stored) + 1);
  return {
    time,
    text: new Date(time).toISOString(),
    ahead: updatedAt
      ? [...(ahead ?? []), given].slice(-LIMITS.syncChanges)
      : ahead,
  };
};

/** Every field that an edit can write. */
const fieldsOf = (entity: Entity): string[] =>
  Object.keys(ENTITIES[entity].schema.shape).filter(
    field => !(field in recordFields),
  );

export const namedFields = ({ entity, fields }: Edit): string[] =>
  fieldsOf(entity).filter(field => !fields || fields.includes(field));

/** The fields of an edit that are newer than their stored stamps. */
export const newerFields = (
  edit: Edit,
  stored: Stored,
  stamp: Stamp,
): string[] =>
  namedFields(edit).filter(
    field => stamp.time > (stored.history.stamps?.[field] ?? -Infinity),
  );

/** A field that came along unnamed is as old as the tombstone that it replaces, or older than any edit. */
export const stampsAfter = (
  edit: Edit,
  stored: Stored | undefined,
  stamp: Stamp,
  fields: string[] | null,
): Record<string, number> => {
  const written = fields ?? namedFields(edit);
  const unnamed = stored && !stored.record ? latestOf(stored) : 0;
  return Object.fromEntries(
    fieldsOf(edit.entity).map(field => [
      field,
      written.includes(field)
        ? stamp.time
        : (stored?.history.stamps?.[field] ?? unnamed),
    ]),
  );
};
