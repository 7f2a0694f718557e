import type { z } from 'zod';

import { ENTITIES } from '@domain/entities';
import { recordFields } from '@domain/entities/fields';
import { remember } from '@domain/ledger/table';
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

const timeOf = remember(({ updatedAt }: Stored) => Date.parse(updatedAt));

export const latestOf = (stored: Stored | undefined): number =>
  stored ? timeOf(stored) : -Infinity;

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

export const fieldStampOf = (stored: Stored, field: string): number =>
  stored.history.stamps?.[field] ?? latestOf(stored);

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
      (record?.[field] !== undefined && (!fields || fields.includes(field))),
  );

/** A field that came along unnamed is as old as the tombstone that it replaces, or older than any edit. */
export const stampsAfter = (
  edit: Edit,
  stored: Stored | undefined,
  written: { fields: string[]; time: number },
): Record<string, number> | undefined => {
  const all = writableFields(ENTITIES[edit.entity].schema);
  const before = stored ? latestOf(stored) : 0;
  const latest = Math.max(latestOf(stored), written.time);
  if (written.fields.length === all.length && written.time === latest) {
    return undefined;
  }
  const older: Record<string, number> = {};
  for (const field of all) {
    const time = written.fields.includes(field)
      ? written.time
      : (stored?.history.stamps?.[field] ?? before);
    if (time !== latest) {
      older[field] = time;
    }
  }
  return older;
};
