import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Card,
  Group,
  Icon,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  useFeedback,
} from '@components';
import { failureText } from '@hooks/failures';
import { useAccount } from '@hooks/useAccount';
import { usePhotos } from '@hooks/usePhotos';
import { useSession } from '@hooks/useSession';
import { useCountUnsent, useSyncSummary } from '@hooks/useSyncState';

import { PageRow } from '../PageRow';
import { InstallCard } from './InstallCard';
import { PreferenceRows } from './PreferenceRows';
import { syncText } from './syncText';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const user = useAccount();
  const { server, signOut } = useSession();
  const summary = useSyncSummary();
  const countUnsent = useCountUnsent();
  const photos = usePhotos();
  const { confirm, notify } = useFeedback();

  const askAndSignOut = async (): Promise<void> => {
    const count = await countUnsent();
    const waitingPhotos = await photos.countWaiting();
    const message =
      count > 0
        ? t('account.settings.signOutHint', { count })
        : t('account.settings.signOutPhotosHint', { count: waitingPhotos });
    const isSure =
      count + waitingPhotos === 0 ||
      (await confirm({
        title: t('account.settings.signOutTitle'),
        message,
        confirmLabel: t('account.settings.signOutAnyway'),
        danger: true,
      }));
    if (isSure) {
      await signOut();
    }
  };

  const handleSignOut = (): Promise<void> =>
    askAndSignOut().catch(error => notify(failureText(error)));

  return (
    <Screen title={t('common.tabs.Settings')}>
      <Card tone="feature">
        <Stack row>
          <Icon name="person-circle-outline" size={32} />
          <Text variant="heading">{user.displayName || t('common.you')}</Text>
        </Stack>
        <Stack gap={2}>
          <Text>{user.email}</Text>
          <Text variant="caption">{server?.replace(/^https?:\/\//, '')}</Text>
        </Stack>
      </Card>
      <Group>
        <PageRow
          to="Partner"
          icon="people-outline"
          title={t('common.partner')}
          subtitle={user.partnerName ?? t('account.settings.notLinked')}
        />
        <PageRow
          to="Paywall"
          icon="sparkles-outline"
          title={t('receipts.paywall.title')}
          subtitle={t(
            user.subscriptionActive
              ? 'account.settings.subscribed'
              : 'account.settings.notSubscribed',
          )}
        />
      </Group>
      <Section title={t('account.settings.preferences')}>
        <PreferenceRows />
      </Section>
      <InstallCard />
      <Section title={t('account.settings.data')}>
        <Group>
          <PageRow
            to="SyncState"
            icon="sync-outline"
            title={t('account.sync.title')}
            subtitle={syncText(summary)}
            subtitleTone={summary.rejected > 0 ? 'danger' : 'muted'}
          />
          <PageRow
            to="Import"
            icon="document-text-outline"
            title={t('dataImport.title')}
          />
          <PageRow
            to="Export"
            icon="download-outline"
            title={t('dataExport.title')}
          />
          <PageRow
            to="ExportEverything"
            icon="archive-outline"
            title={t('dataExport.everything.title')}
          />
        </Group>
      </Section>
      <Section title={t('account.settings.account')}>
        <Group>
          <PageRow
            to="Password"
            icon="key-outline"
            title={t(
              `account.newPassword.${user.hasPassword ? 'change' : 'set'}`,
            )}
          />
          <Row
            flat
            icon="log-out-outline"
            title={t('account.settings.signOut')}
            onPress={handleSignOut}
          />
          <PageRow
            to="DeleteAccount"
            tone="danger"
            icon="trash-outline"
            title={t('account.deletion.title')}
          />
        </Group>
      </Section>
    </Screen>
  );
};
