import { ENTITY_PATHS } from '@domain/entities';
import type { Ledger } from '@domain/ledger/table';
import type { Client } from '@services/api/client';
import {
  ApiError,
  isTimeout,
  needsConnection,
  signedOut,
} from '@services/api/errors';

import type { Core } from '../core';
import { createEmitter, type Emitter } from '../emitter';
import type { Difference } from '../ledger/apply';
import { withCurrentRecords } from '../queue';
import { deviceValueSet, serverAnswered } from '../slices/account';
import {
  syncFailed,
  syncSucceeded,
  type SyncTrouble,
} from '../slices/activity';
import {
  type Edit,
  editsQueued,
  editsStored,
  recordsMerged,
  type RecordsState,
  withoutEdits,
} from '../slices/records';
import type { SessionState } from '../slices/session';
import type { Answer } from './answer';
import { nextBatch } from './batch';
import { mergeAnswer } from './merge';
import { createOutbox, type Outbox } from './outbox';
import { gatherPages } from './pages';
import { deletionNotes, PHOTOS_TO_RESEND } from './restore';

/** `earlier` is the ledger as it was before the answer that brought the difference. */
type Pulled = Difference & { earlier: Ledger };

export type Sync = {
  /** Sends the whole queue and pulls all news, in a run that starts after this call. */
  sync(): Promise<void>;
  /** Takes over the edits that another browser tab has left waiting. */
  adoptEdits(): Promise<void>;
  onPulled: Emitter<Pulled>['listen'];
  onSynced: Emitter<void>['listen'];
};

type SyncOptions = {
  call: Client;
  clock: () => number;
  /** Runs after a device's first download. What it saves is sent in the same run. */
  onDownloaded: () => Promise<unknown>;
};

/** What came of one batch: the pages that arrived, and why a later one did not. */
type BatchOutcome = {
  sent: readonly Edit[];
  answer?: Answer;
  at: number;
  failure?: unknown;
};

/** One sync, which ends with its session. */
type Run = { session: SessionState; call: Client; outbox: Outbox };

const troubleOf = (error: unknown): SyncTrouble => {
  if (needsConnection(error)) {
    return 'offline';
  }
  return error instanceof ApiError && error.code === 'appTooOld'
    ? 'oldApp'
    : 'server';
};

const hasUnsent = ({ outbox }: Run, queue: readonly Edit[]): boolean =>
  queue.some(edit => !outbox.isHeld(edit));

/** Each timeout doubles the wait, up to this many times, or a slow line would never bring a page. */
const MOST_PATIENCE = 8;

const pause = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export const createSync = (
  { store, disk, inTurn, flush }: Core,
  { call, clock, onDownloaded }: SyncOptions,
): Sync => {
  const pulled = createEmitter<Pulled>();
  const synced = createEmitter();
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  let patience = 1;

  const isOpen = (session: SessionState): boolean =>
    Boolean(session.userId) && store.getState().session === session;

  const take = (
    session: SessionState,
    sent: readonly Edit[],
    answer: Answer,
    heardAt: number,
  ): Promise<void> =>
    inTurn(async () => {
      if (!isOpen(session)) {
        return;
      }
      const { records, account, activity } = store.getState();
      const merged = mergeAnswer(records, sent, answer, account.device);
      if (answer.restored) {
        store.dispatch(deviceValueSet({ key: PHOTOS_TO_RESEND, value: true }));
      }
      deletionNotes(account.device, sent, answer).forEach(note =>
        store.dispatch(deviceValueSet(note)),
      );
      const clockOffset = Date.parse(answer.serverTime) - heardAt;
      store.dispatch(serverAnswered({ user: answer.user, clockOffset }));
      // After a failed write, a changed state makes redux-persist try again.
      store.dispatch(
        recordsMerged(
          activity.cannotStore ? { ...merged.records } : merged.records,
        ),
      );
      await flush();
      merged.pulled.forEach(difference =>
        pulled.emit({ ...difference, earlier: records.ledger }),
      );
    });

  const ask = async (
    run: Run,
    cursor: string | null,
    queue: readonly Edit[],
  ): Promise<BatchOutcome> => {
    const outcome: BatchOutcome = { sent: [], at: 0 };
    try {
      const batch = nextBatch(await run.outbox.next(queue));
      outcome.sent = batch.edits;
      await gatherPages({ call: run.call, clock }, cursor, batch, answer =>
        Object.assign(outcome, { answer, at: clock() }),
      );
    } catch (failure) {
      outcome.failure = failure;
    }
    return outcome;
  };

  const recordsNow = (): Promise<RecordsState> =>
    inTurn(() => store.getState().records);

  /** Takes each answer while the server works on the next batch, until none is left and no page follows. */
  const exchange = async (run: Run): Promise<void> => {
    const { queue, checkpoint } = await recordsNow();
    let asked: Promise<BatchOutcome> | null = ask(
      run,
      checkpoint.cursor,
      queue,
    );
    while (asked) {
      const { sent, answer, at, failure }: BatchOutcome = await asked;
      asked = null;
      if (answer && !failure) {
        const rest = withoutEdits((await recordsNow()).queue, sent);
        if (answer.more || hasUnsent(run, rest)) {
          // The connection comes free, and the request leaves, before storing holds the thread.
          await pause();
          asked = ask(run, answer.cursor, rest);
          await pause();
        }
      }
      if (answer) {
        await take(run.session, sent, answer, at);
      }
      if (failure) {
        throw failure;
      }
    }
  };

  const catchUp = async (run: Run): Promise<void> => {
    do {
      await exchange(run);
    } while (hasUnsent(run, (await recordsNow()).queue));
  };

  /** After an update that brought new entities, starts the feed again, and tells whether it did. */
  const rewind = (session: SessionState): Promise<boolean> =>
    inTurn(async () => {
      const { records } = store.getState();
      const { checkpoint } = records;
      if (
        !isOpen(session) ||
        checkpoint.entities.length === ENTITY_PATHS.length
      ) {
        return false;
      }
      store.dispatch(
        recordsMerged({
          ...records,
          checkpoint: { ...checkpoint, cursor: null, entities: ENTITY_PATHS },
        }),
      );
      await flush();
      return true;
    });

  const syncOnce = async (): Promise<void> => {
    const { session, records } = store.getState();
    const callInSession: Client = request =>
      isOpen(session)
        ? call({ ...request, patience })
        : Promise.reject(signedOut());
    const run = {
      session,
      call: callInSession,
      outbox: createOutbox(callInSession),
    };
    try {
      // The old cursor goes first, since it is what shows that the server was restored.
      await catchUp(run);
      if (await rewind(session)) {
        await catchUp(run);
      }
      if (!records.checkpoint.isDownloaded && isOpen(session)) {
        await onDownloaded();
        if (hasUnsent(run, (await recordsNow()).queue)) {
          await catchUp(run);
        }
      }
      patience = 1;
    } catch (error) {
      if (isTimeout(error)) {
        patience = Math.min(patience * 2, MOST_PATIENCE);
      }
      if (isOpen(session)) {
        store.dispatch(syncFailed(troubleOf(error)));
      }
      throw error;
    }
    if (isOpen(session)) {
      const isHolding = store.getState().records.queue.some(run.outbox.isHeld);
      store.dispatch(
        isHolding ? syncFailed('oldServer') : syncSucceeded(clock()),
      );
      synced.emit();
    }
  };

  const sync = (): Promise<void> => {
    if (!next) {
      next = running.then(() => {
        next = null;
        return syncOnce();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };

  const adoptEdits = (): Promise<void> =>
    inTurn(async () => {
      const { records, activity } = store.getState();
      const edits = activity.cannotStore
        ? []
        : await disk.readNewEdits(records.queue);
      if (edits.length > 0) {
        store.dispatch(editsQueued(edits));
        store.dispatch(
          editsStored({ edits: edits.map(withCurrentRecords), areNew: false }),
        );
        await flush();
      }
    });

  return { sync, adoptEdits, onPulled: pulled.listen, onSynced: synced.listen };
};
