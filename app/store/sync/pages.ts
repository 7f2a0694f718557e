import type { SyncAnswer, SyncRequest } from '@domain/sync/wire';
import type { Client } from '@services/api/client';
import { ApiError } from '@services/api/errors';

/** A download is stored in steps of this many pages, since each step rewrites its shelves. */
const STEP_PAGES = 16;

const ask = async (call: Client, body: SyncRequest): Promise<SyncAnswer> => {
  const answer = await call<SyncAnswer>({
    method: 'POST',
    path: '/sync',
    body,
  });
  if (answer?.results?.length !== body.changes.length) {
    throw new ApiError('refused');
  }
  return answer;
};

/** Makes a sync request and reads the pages after it. After each, `onAnswer` gets all so far as one answer. */
export const gatherPages = async (
  call: Client,
  request: SyncRequest,
  onAnswer: (answer: SyncAnswer) => void,
): Promise<void> => {
  let answer = await ask(call, request);
  onAnswer(answer);
  for (let count = 0; answer.more && count < STEP_PAGES; count += 1) {
    const page = await ask(call, { cursor: answer.cursor, changes: [] });
    const changes = answer.changes.concat(page.changes);
    answer = { ...answer, ...page, results: answer.results, changes };
    onAnswer(answer);
  }
};
