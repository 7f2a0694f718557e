import { LIMITS } from '@domain/limits';

import type { Edit } from '../slices/records';

/** UTF-8 takes at most three bytes for each unit of a JavaScript string. */
const MAX_LENGTH = LIMITS.syncBytes / 3 - 1_000;

/** As much of the head of the queue as fits in one request. */
export const nextBatch = (queue: readonly Edit[]): readonly Edit[] => {
  const edits = queue.slice(0, LIMITS.syncChanges);
  let length = 0;
  const overflow = edits.findIndex(
    edit => (length += JSON.stringify(edit.change).length + 1) > MAX_LENGTH,
  );
  return overflow < 0 ? edits : edits.slice(0, Math.max(overflow, 1));
};
