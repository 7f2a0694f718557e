import type { State } from '../core';
import { selectWaitingPhotos } from '../photos/local';
import type { SyncTrouble } from '../slices/activity';

export type SyncSummary = {
  /** The most pressing thing to say. */
  status:
    | 'storage'
    | SyncTrouble
    | 'downloading'
    | 'syncing'
    | 'photos'
    | 'photosFull'
    | 'upToDate';
  waiting: number;
  waitingPhotos: number;
  rejected: number;
  isDownloaded: boolean;
};

const statusOf = (state: State): SyncSummary['status'] => {
  const { activity, records } = state;
  if (activity.cannotStore) {
    return 'storage';
  }
  if (activity.trouble) {
    return activity.trouble;
  }
  if (!records.checkpoint.isDownloaded) {
    return 'downloading';
  }
  if (records.queue.length > 0 || activity.syncedAt === null) {
    return 'syncing';
  }
  const photos = selectWaitingPhotos(state);
  if (photos.some(photo => photo.hasNoRoom)) {
    return 'photosFull';
  }
  return photos.length > 0 ? 'photos' : 'upToDate';
};

export const selectSyncSummary = (state: State): SyncSummary => ({
  status: statusOf(state),
  waiting: state.records.queue.length,
  waitingPhotos: selectWaitingPhotos(state).length,
  rejected: state.records.rejected.length,
  isDownloaded: state.records.checkpoint.isDownloaded,
});
