import { requiredFeatures } from '@domain/sync/versions';
import { NEXT_CURSOR, SYNC_LINES } from '@domain/sync/wire';
import type { Client } from '@services/api/client';
import { ApiError } from '@services/api/errors';

import { type Answer, readAnswer } from './answer';
import { type Batch, NO_EDITS } from './batch';

/** A download is stored in steps, since each rewrites its shelves: after this many pages, or this long. */
const STEP_PAGES = 32;
const STEP_MS = 10_000;

/**
 * Sends a batch and gathers the pages that follow it. After each, `onAnswer` gets all so far
 * as one answer. The server prepares a page while the last is on its way.
 */
export const gatherPages = async (
  { call, clock }: { call: Client; clock: () => number },
  from: string | null,
  batch: Batch,
  onAnswer: (answer: Answer) => void,
): Promise<void> => {
  const pages = new Map<string, Promise<Answer>>();
  let lastText = Promise.resolve('');
  const end = clock() + STEP_MS;
  const knows = JSON.stringify(requiredFeatures().map(({ name }) => name));
  const hasRoom = (): boolean => pages.size < STEP_PAGES && clock() < end;

  const ask = async (
    cursor: string | null,
    { edits, json }: Batch,
  ): Promise<Answer> => {
    const answer = await call<Answer>({
      method: 'POST',
      path: '/sync',
      json: `{"cursor":${JSON.stringify(cursor)},"knows":${knows},"changes":${json}}`,
      reader: { accept: SYNC_LINES, read },
    });
    if (answer?.results?.length !== edits.length) {
      throw new ApiError('refused');
    }
    return answer;
  };

  const pageAt = (cursor: string): Promise<Answer> => {
    const page = pages.get(cursor) ?? ask(cursor, NO_EDITS);
    pages.set(cursor, page);
    return page;
  };

  /** At most two pages travel at once, since they share a slow line and a time limit. */
  const read = async (response: Response): Promise<Answer> => {
    const cursor = response.headers.get(NEXT_CURSOR);
    if (cursor) {
      // A failure is thrown when the page's turn comes.
      lastText
        .then(() => (hasRoom() ? pageAt(cursor) : null))
        .catch(() => undefined);
    }
    lastText = response.text();
    return readAnswer(await lastText);
  };

  let answer = await ask(from, batch);
  onAnswer(answer);
  for (let count = 0; answer.more && count < STEP_PAGES; count += 1) {
    if (!pages.has(answer.cursor) && !hasRoom()) {
      return;
    }
    const page = await pageAt(answer.cursor);
    const { results, changes } = answer;
    page.changes.forEach(change => changes.push(change));
    answer = { ...answer, ...page, results, changes };
    onAnswer(answer);
  }
};
