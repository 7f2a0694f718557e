import { createAction, type Reducer } from '@reduxjs/toolkit';

import { type AnyRecord, ENTITY_PATHS } from '@domain/entities';
import type { Problem } from '@domain/entities/problems';
import { ledgerOf } from '@domain/ledger/build';
import type { Ledger } from '@domain/ledger/table';
import type { Change, RejectionReason } from '@domain/sync/wire';

import { applyChanges } from '../ledger/apply';

/** A change that waits to be sent. */
export type Edit = {
  /** Unique, and sorts in the order of saving. */
  key: string;
  /** The key that it is stored under, with others of the same large save. */
  bundle?: string;
  change: Change;
  /** What a deletion removed, so that it can be named. */
  removed?: AnyRecord;
};

export type Rejection = Edit & { reason: RejectionReason; problem?: Problem };

/** How far the ledger has synced. Shelves are stored whenever this is replaced. */
export type Checkpoint = {
  cursor: string | null;
  isDownloaded: boolean;
  /** The entities that the app knew while the cursor moved. It passed over any others. */
  entities: readonly string[];
};

export type RecordsState = {
  /** The server's records, with the queue's edits laid over them. */
  ledger: Ledger;
  queue: readonly Edit[];
  rejected: readonly Rejection[];
  checkpoint: Checkpoint;
};

export const NO_RECORDS: RecordsState = {
  ledger: ledgerOf({}),
  queue: [],
  rejected: [],
  checkpoint: { cursor: null, isDownloaded: false, entities: ENTITY_PATHS },
};

/** The very same queue, when there is nothing to take out. */
export const withoutEdits = (
  queue: readonly Edit[],
  edits: readonly Edit[],
): readonly Edit[] => {
  const unwanted = new Set(edits);
  return edits.length > 0 ? queue.filter(edit => !unwanted.has(edit)) : queue;
};

/** Edits join the queue first, and show in the ledger only once they are stored. */
export const editsQueued = createAction<Edit[]>('records/editsQueued');
export const editsStored = createAction<{ edits: Edit[]; areNew: boolean }>(
  'records/editsStored',
);
export const editsWithdrawn = createAction<Edit[]>('records/editsWithdrawn');
export const rejectionDiscarded = createAction<string>(
  'records/rejectionDiscarded',
);
export const recordsMerged = createAction<RecordsState>('records/merged');

/** A plain reducer: Immer would walk and freeze, and so parse, every shelf. */
export const recordsReducer: Reducer<RecordsState> = (
  state = NO_RECORDS,
  action,
) => {
  if (editsQueued.match(action)) {
    return { ...state, queue: state.queue.concat(action.payload) };
  }
  if (editsStored.match(action)) {
    const { edits, areNew } = action.payload;
    const changes = edits.map(edit => edit.change);
    return {
      ...state,
      ledger: applyChanges(state.ledger, changes, { areNew }),
    };
  }
  if (editsWithdrawn.match(action)) {
    return { ...state, queue: withoutEdits(state.queue, action.payload) };
  }
  if (rejectionDiscarded.match(action)) {
    const rejected = state.rejected.filter(({ key }) => key !== action.payload);
    return { ...state, rejected };
  }
  return recordsMerged.match(action) ? action.payload : state;
};
