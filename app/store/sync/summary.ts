import type { State } from '../core';
import type { SyncTrouble } from '../slices/activity';

export type SyncSummary = {
  /** The most pressing thing to say. */
  status: 'storage' | SyncTrouble | 'downloading' | 'syncing' | 'upToDate';
  waiting: number;
  rejected: number;
  isDownloaded: boolean;
};

const statusOf = ({ activity, records }: State): SyncSummary['status'] => {
  if (activity.cannotStore) {
    return 'storage';
  }
  if (activity.trouble) {
    return activity.trouble;
  }
  if (!records.checkpoint.isDownloaded) {
    return 'downloading';
  }
  return records.queue.length > 0 || activity.syncedAt === null
    ? 'syncing'
    : 'upToDate';
};

export const selectSyncSummary = (state: State): SyncSummary => ({
  status: statusOf(state),
  waiting: state.records.queue.length,
  rejected: state.records.rejected.length,
  isDownloaded: state.records.checkpoint.isDownloaded,
});
