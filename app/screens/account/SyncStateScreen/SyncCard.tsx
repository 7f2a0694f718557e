import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, type IconName, Stack, Text } from '@components';
import { dayOf, localDateTime, timeOf } from '@domain/dates/days';
import { useApi } from '@hooks/useApi';
import { useFormat } from '@hooks/useFormat';
import { type SyncSummary, useSyncSummary } from '@hooks/useSyncState';
import { logUnlessOffline } from '@services/api/errors';

import { syncText } from '../syncText';

type SyncCardProps = { syncedAt: number | null };

const ICONS: Record<SyncSummary['status'], IconName> = {
  storage: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  server: 'cloud-offline-outline',
  oldServer: 'arrow-up-circle-outline',
  oldApp: 'arrow-up-circle-outline',
  downloading: 'cloud-download-outline',
  syncing: 'cloud-upload-outline',
  photos: 'cloud-upload-outline',
  photosFull: 'alert-circle-outline',
  upToDate: 'cloud-done-outline',
};

export const SyncCard = ({ syncedAt }: SyncCardProps): ReactNode => {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncNow } = useApi();
  const summary = useSyncSummary();
  const [isSyncing, setIsSyncing] = useState(false);
  const { status } = summary;
  const isStuck =
    status !== 'downloading' &&
    status !== 'syncing' &&
    status !== 'photos' &&
    status !== 'upToDate';
  const needsReview = !isStuck && summary.rejected > 0;
  const last = syncedAt !== null && localDateTime(syncedAt);

  const handleSync = async (): Promise<void> => {
    setIsSyncing(true);
    // The card's status tells of a failure.
    await syncNow().catch(logUnlessOffline);
    setIsSyncing(false);
  };

  return (
    <Card tone="feature">
      <Stack row role="status" gap={12}>
        <Icon
          name={needsReview ? 'alert-circle-outline' : ICONS[status]}
          size={32}
        />
        <Text variant="heading">
          {isStuck ? t(`account.sync.${status}`) : syncText(summary)}
        </Text>
      </Stack>
      {isStuck && <Text>{t(`account.sync.${status}Hint`)}</Text>}
      {last && (
        <Text variant="caption">
          {t('account.sync.last', {
            day: format.day(dayOf(last)),
            time: format.time(timeOf(last)),
          })}
        </Text>
      )}
      <Button
        icon="sync-outline"
        label={t('account.sync.now')}
        busy={isSyncing}
        onPress={handleSync}
      />
    </Card>
  );
};
