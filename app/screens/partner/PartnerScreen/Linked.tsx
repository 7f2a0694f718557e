import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Text, useFeedback } from '@components';
import { type Loss, unlinkEffect } from '@domain/sharing/unlink';
import { useApi } from '@hooks/useApi';
import { useForm } from '@hooks/useForm';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

import { NotificationBanner } from '../../tasks/NotificationBanner';
import { linkFailureText } from './linkFailureText';

export const Linked = (): ReactNode => {
  const { t } = useTranslation();
  const api = useApi();
  const ledger = useLedger();
  const { me, partnerId, nameOf } = usePeople();
  const { confirm } = useFeedback();
  const { attempt, isBusy, error } = useForm({});
  const name = nameOf(partnerId);

  const describe = (loss: Loss): string =>
    (['events', 'costs', 'wishes'] as const)
      .filter(kind => loss[kind] > 0)
      .map(kind => t(`partner.lost.${kind}`, { count: loss[kind] }))
      .join(t('partner.comma'));

  const unlink = async (): Promise<void> => {
    // Waiting edits go first, while they may still name the partner.
    await api.syncNow();
    await api.call('DELETE', '/partner');
    await api.syncNow();
  };

  const handleUnlink = async (): Promise<void> => {
    const { mine, theirs, unsettled } = unlinkEffect(ledger, me);
    const lines = [
      describe(mine) && t('partner.youLose', { name, records: describe(mine) }),
      describe(theirs) &&
        t('partner.theyLose', { name, records: describe(theirs) }),
      unsettled.length > 0 &&
        t('partner.unsettled', {
          titles: unsettled.map(event => event.title).join(t('partner.comma')),
        }),
      t('partner.bothKeep'),
    ];
    const isSure = await confirm({
      title: t('partner.unlinkFrom', { name }),
      message: lines.filter(Boolean).join('\n\n'),
      confirmLabel: t('partner.unlink'),
      danger: true,
    });
    if (isSure) {
      await attempt(() =>
        unlink().catch(failure => ({ root: linkFailureText(failure) })),
      );
    }
  };

  return (
    <>
      <Card tone="feature">
        <Text variant="heading">{t('partner.linkedWith', { name })}</Text>
        <Text>{t('partner.intro')}</Text>
      </Card>
      <NotificationBanner />
      {!!error && <Banner isError text={error} />}
      <Button
        kind="danger"
        label={t('partner.unlink')}
        busy={isBusy}
        onPress={handleUnlink}
      />
    </>
  );
};
