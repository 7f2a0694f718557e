import type { SyncAnswer, SyncRequest } from '@domain/sync/wire';
import type { Client } from '@services/api/client';
import { ApiError, needsConnection } from '@services/api/errors';

import type { Core } from '../core';
import { createEmitter, type Emitter } from '../emitter';
import type { Difference } from '../ledger/apply';
import { serverHeard } from '../slices/account';
import { syncFailed, syncSucceeded } from '../slices/activity';
import {
  type Edit,
  editsQueued,
  editsStored,
  recordsMerged,
} from '../slices/records';
import type { SessionState } from '../slices/session';
import { nextBatch } from './batch';
import { mergeAnswer } from './merge';

export type Sync = {
  /** Sends the whole queue and pulls all news, in a run that starts after this call. */
  sync(): Promise<void>;
  /** Takes over the edits that another browser tab has left waiting. */
  adoptEdits(): Promise<void>;
  onPulled: Emitter<Difference>['listen'];
  onSynced: Emitter<void>['listen'];
};

type SyncOptions = {
  call: Client;
  clock: () => number;
  /** Runs when the ledger has caught up. What it saves is sent in the same run. */
  onCaughtUp: () => Promise<unknown>;
};

/** A download is stored in steps of this many records, since each step rewrites its shelves. */
const STEP_RECORDS = 50_000;

export const createSync = (
  { store, disk, inTurn, flush }: Core,
  { call, clock, onCaughtUp }: SyncOptions,
): Sync => {
  const pulled = createEmitter<Difference>();
  const synced = createEmitter();
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;

  const isOpen = (session: SessionState): boolean =>
    Boolean(session.userId) && store.getState().session === session;

  const ask = async (
    session: SessionState,
    body: SyncRequest,
  ): Promise<SyncAnswer> => {
    if (!isOpen(session)) {
      throw new ApiError('refused', 401, 'unauthorized');
    }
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

  const take = (
    session: SessionState,
    sent: readonly Edit[],
    answer: SyncAnswer,
    heardAt: number,
  ): Promise<void> =>
    inTurn(async () => {
      if (!isOpen(session)) {
        return;
      }
      const { records, activity } = store.getState();
      const merged = mergeAnswer(records, sent, answer);
      const clockOffset = Date.parse(answer.serverTime) - heardAt;
      store.dispatch(serverHeard({ user: answer.user, clockOffset }));
      // After a failed write, a changed state makes redux-persist try again.
      store.dispatch(
        recordsMerged(
          activity.cannotStore ? { ...merged.records } : merged.records,
        ),
      );
      await flush();
      merged.pulled.forEach(pulled.emit);
    });

  /** Sends one batch and gathers the pages that follow it. Tells whether more remain. */
  const exchange = async (session: SessionState): Promise<boolean> => {
    const { queue, checkpoint } = await inTurn(() => store.getState().records);
    const sent = nextBatch(queue);
    let answer = await ask(session, {
      cursor: checkpoint.cursor,
      changes: sent.map(edit => edit.change),
    });
    let heardAt = clock();
    try {
      while (answer.more && answer.changes.length < STEP_RECORDS) {
        const page = await ask(session, { cursor: answer.cursor, changes: [] });
        heardAt = clock();
        const changes = answer.changes.concat(page.changes);
        answer = { ...answer, ...page, results: answer.results, changes };
      }
    } finally {
      await take(session, sent, answer, heardAt);
    }
    return answer.more;
  };

  const run = async (): Promise<void> => {
    const { session } = store.getState();
    try {
      let hasMore = true;
      while (hasMore) {
        hasMore = await exchange(session);
        if (!hasMore && isOpen(session)) {
          await onCaughtUp();
          hasMore = await inTurn(
            () => store.getState().records.queue.length > 0,
          );
        }
      }
    } catch (error) {
      if (isOpen(session)) {
        store.dispatch(
          syncFailed(needsConnection(error) ? 'offline' : 'server'),
        );
      }
      throw error;
    }
    if (isOpen(session)) {
      store.dispatch(syncSucceeded(clock()));
      synced.emit();
    }
  };

  const sync = (): Promise<void> => {
    if (!next) {
      next = running.then(() => {
        next = null;
        return run();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };

  const adoptEdits = (): Promise<void> =>
    inTurn(async () => {
      const { records, activity } = store.getState();
      const own = new Set(records.queue.map(edit => edit.key));
      const stored = activity.cannotStore ? [] : await disk.readQueue();
      const edits = stored.filter(edit => !own.has(edit.key));
      if (edits.length > 0) {
        store.dispatch(editsQueued(edits));
        store.dispatch(editsStored({ edits, areNew: false }));
        await flush();
      }
    });

  return { sync, adoptEdits, onPulled: pulled.listen, onSynced: synced.listen };
};
