import { ENTITIES } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';
import { newId } from '@domain/ids';
import { LIMITS } from '@domain/limits';

import type { Edit } from './slices/records';

const PLACE_DIGITS = 10;

/** A save of more edits than this is stored in bundles, since each key written has its price. */
const BUNDLE_SIZE = LIMITS.syncChanges;

export const storedKeyOf = (edit: Edit): string => edit.bundle ?? edit.key;

export const inQueueOrder = (a: Edit, b: Edit): number =>
  a.key < b.key ? -1 : 1;

/** Keys edits to follow a queue: by their place, which no clock can upset, then by an id. */
export const toFollow = (
  queue: readonly Edit[],
  edits: Omit<Edit, 'key'>[],
): Edit[] => {
  const last = Number(queue[queue.length - 1]?.key.slice(0, PLACE_DIGITS) ?? 0);
  const id = newId();
  const keyAt = (index: number): string =>
    `${String(last + index + 1).padStart(PLACE_DIGITS, '0')}-${id}`;
  return edits.map((edit, index) => ({
    key: keyAt(index),
    ...(edits.length > BUNDLE_SIZE && {
      bundle: keyAt(index - (index % BUNDLE_SIZE)),
    }),
    ...edit,
  }));
};

/** A copy of a stored edit, for showing. The edit is sent as it was saved, or a default would overwrite a value. */
export const withCurrentRecords = <T extends Edit>(edit: T): T => {
  const copy: T = JSON.parse(JSON.stringify(edit));
  const { entity, record } = copy.change;
  for (const stored of entity in ENTITIES ? [record, copy.removed] : []) {
    stored && currentRecord(entity, stored);
  }
  return copy;
};
