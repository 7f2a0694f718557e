import { LIMITS } from '@domain/limits';

import type { Edit } from '../slices/records';

/** UTF-8 takes at most three bytes for each unit of a JavaScript string. */
const MAX_LENGTH = LIMITS.syncBytes / 3 - 1_000;

/** Edits, and their changes as a JSON list. */
export type Batch = { edits: readonly Edit[]; json: string };

export const NO_EDITS: Batch = { edits: [], json: '[]' };

/** A head of the queue that fits in one request. */
export const nextBatch = (queue: readonly Edit[]): Batch => {
  const edits = queue.slice(0, LIMITS.syncChanges);
  const json = JSON.stringify(edits.map(edit => edit.change));
  return json.length > MAX_LENGTH && edits.length > 1
    ? nextBatch(edits.slice(0, Math.ceil(edits.length / 2)))
    : { edits, json };
};
