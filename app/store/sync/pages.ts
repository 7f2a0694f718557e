import {
  NEXT_CURSOR,
  type SyncAnswer,
  type SyncRequest,
} from '@domain/sync/wire';
import type { Client } from '@services/api/client';
import { ApiError } from '@services/api/errors';

/** A download is stored in steps of this many pages, since each step rewrites its shelves. */
const STEP_PAGES = 16;

/**
 * Makes a sync request and gathers the pages that follow it. After each, `onAnswer` gets all
 * so far as one answer. The server prepares a page while the last is parsed.
 */
export const gatherPages = async (
  call: Client,
  request: SyncRequest,
  onAnswer: (answer: SyncAnswer) => void,
): Promise<void> => {
  const pages = new Map<string, Promise<SyncAnswer>>();

  const ask = async (body: SyncRequest): Promise<SyncAnswer> => {
    const answer = await call<SyncAnswer>({
      method: 'POST',
      path: '/sync',
      body,
      beforeParsing: askAhead,
    });
    if (answer?.results?.length !== body.changes.length) {
      throw new ApiError('refused');
    }
    return answer;
  };

  const pageAt = (cursor: string): Promise<SyncAnswer> => {
    const page = pages.get(cursor) ?? ask({ cursor, changes: [] });
    pages.set(cursor, page);
    return page;
  };

  const askAhead = async (headers: Headers): Promise<void> => {
    const cursor = headers.get(NEXT_CURSOR);
    if (cursor && pages.size < STEP_PAGES) {
      // A failure is thrown when the page's turn comes.
      pageAt(cursor).catch(() => undefined);
      // Lets the request leave before parsing holds the thread.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  };

  let answer = await ask(request);
  onAnswer(answer);
  for (let count = 0; answer.more && count < STEP_PAGES; count += 1) {
    const page = await pageAt(answer.cursor);
    const changes = answer.changes.concat(page.changes);
    answer = { ...answer, ...page, results: answer.results, changes };
    onAnswer(answer);
  }
};
