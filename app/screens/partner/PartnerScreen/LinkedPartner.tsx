import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Text, useFeedback } from '@components';
import { useApi } from '@hooks/useApi';
import { useForm } from '@hooks/useForm';
import { useExpectUnlink } from '@hooks/usePartnerNews';
import { usePeople } from '@hooks/usePeople';

import { NotificationBanner } from '../../tasks/NotificationBanner';
import { useDebtText } from '../useDebtText';
import { linkFailureText } from './linkFailureText';

export const LinkedPartner = (): ReactNode => {
  const { t } = useTranslation();
  const api = useApi();
  const { unsettledText } = useDebtText();
  const expectUnlink = useExpectUnlink();
  const { partnerId, nameOf } = usePeople();
  const { confirm } = useFeedback();
  const { attempt, isBusy, error } = useForm({});
  const name = nameOf(partnerId);

  const unlink = async (): Promise<void> => {
    // Waiting edits go first, while they may still name the partner.
    await api.syncNow();
    await api.call('DELETE', '/partner');
    expectUnlink();
    await api.syncNow();
  };

  const handleUnlink = async (): Promise<void> => {
    const lines = [
      t('partner.bothKeep'),
      t('partner.bothLose'),
      unsettledText(),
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
