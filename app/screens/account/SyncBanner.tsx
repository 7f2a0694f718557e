import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Hint, Banner, Icon, Stack } from '@components';
import { useSyncSummary } from '@hooks/useSyncState';

import { syncText } from './syncText';

/** A banner for what needs the user, a quiet line for what only waits, and otherwise nothing. */
export const SyncBanner = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { status, waiting, waitingPhotos, rejected, isDownloaded } = summary;
  const isStuck =
    status === 'offline' || status === 'server' || status === 'photosFull';
  const needsUpdate = status === 'oldServer' || status === 'oldApp';

  if (status === 'storage' || needsUpdate || rejected > 0) {
    return (
      <Banner
        isError
        text={syncText(summary)}
        action={{
          label: t('account.sync.review'),
          onPress: () => navigation.navigate('SyncState'),
        }}
      />
    );
  }
  if (isDownloaded && !(isStuck && waiting + waitingPhotos > 0)) {
    return null;
  }
  return (
    <Stack row role="status">
      <Icon
        name={isStuck ? 'cloud-offline-outline' : 'cloud-download-outline'}
        size={18}
        tone="muted"
      />
      <Hint>
        {status === 'offline' && !isDownloaded
          ? t('account.sync.notDownloaded')
          : syncText(summary)}
      </Hint>
    </Stack>
  );
};
