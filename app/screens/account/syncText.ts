import { t } from 'i18next';

import type { SyncSummary } from '@hooks/useSyncState';

/** The state of sync in one line: what needs the user comes first. */
export const syncText = ({
  status,
  waiting,
  waitingPhotos,
  rejected,
}: SyncSummary): string => {
  if (status !== 'storage' && rejected > 0) {
    return t('account.sync.rejected', { count: rejected });
  }
  if ((status === 'offline' || status === 'server') && waiting > 0) {
    return t('account.sync.waiting', { count: waiting });
  }
  if (
    status === 'photos' ||
    (waitingPhotos > 0 && ['offline', 'server', 'photosFull'].includes(status))
  ) {
    return t('account.sync.photos', { count: waitingPhotos });
  }
  return t(`account.sync.${status}`);
};
