import { remember } from '@domain/remember';
import type { z } from 'zod';

import { ENTITIES } from '@domain/entities';
import { recordFields } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';

import type { Edit } from './edit';
import type { Stored } from './stored';

export const MAX_AHEAD_MS = 5 * 60_000;

export type Stamp = {
  time: number;
  text: string;
  /** The stamp of the stored record or tombstone, if there is one. */
  previous: number | undefined;
  /** The stamps to remember as replaced. */
  ahead: number[] | undefined;
};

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
  const previous = stored && Date.parse(stored.updatedAt);
  if (updatedAt && given <= now + MAX_AHEAD_MS) {
    return { time: given, text: updatedAt, previous, ahead };
  }
  const time = Math.max(now, (previous ?? 0) + 1);
  return {
    time,
    text: new Date(time).toISOString(),
    previous,
    ahead: updatedAt
      ? [...(ahead ?? []), given].slice(-LIMITS.syncChanges)
      : ahead,
  };
};

export const fieldStampOf = (
  { history, updatedAt }: Stored,
  field: string,
  ofRecord: number = Date.parse(updatedAt),
): number => history.stamps?.[field] ?? ofRecord;

const writableFields = remember((schema: z.ZodObject) =>
  Object.keys(schema.shape).filter(field => !(field in recordFields)),
);

/** The fields that an edit asks to write: those that it both lists and holds. */
export const namedFields = ({
  entity,
  record,
  fields,
  replaces,
}: Edit): string[] =>
  writableFields(ENTITIES[entity].schema).filter(
    field =>
      replaces ||
      ((!fields || fields.includes(field)) && record?.[field] !== undefined),
  );

/** A field that came along unnamed is as old as the tombstone that it replaces, or older than any edit. */
export const stampsAfter = (
  edit: Edit,
  stored: Stored | undefined,
  { time, previous }: Stamp,
  written: string[],
): Record<string, number> | undefined => {
  const all = writableFields(ENTITIES[edit.entity].schema);
  const latest = Math.max(previous ?? time, time);
  if (written.length === all.length && time === latest) {
    return undefined;
  }
  const older: Record<string, number> = {};
  for (const field of all) {
    const stamp = written.includes(field)
      ? time
      : (stored?.history.stamps?.[field] ?? previous ?? 0);
    if (stamp !== latest) {
      older[field] = stamp;
    }
  }
  return older;
};
