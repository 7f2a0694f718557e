import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Screen, Text, useFeedback } from '@components';
import { useAccount } from '@hooks/useAccount';
import { useForm } from '@hooks/useForm';
import { useSession } from '@hooks/useSession';
import type { ScreenProps } from '@routes/types';

import { useDebtText } from '../partner/useDebtText';

export const DeleteAccountScreen = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode => {
  const { t } = useTranslation();
  const { email, partnerId, partnerName } = useAccount();
  const { deleteAccount } = useSession();
  const { confirm } = useFeedback();
  const unsettled = useDebtText().unsettledText();
  const form = useForm({});

  const handleDelete = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmHint'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await form.attempt(() => deleteAccount());
    }
  };

  return (
    <Screen title={t('account.deletion.title')}>
      <Card>
        <Text>{t('account.deletion.what', { email })}</Text>
        {!!partnerId && (
          <Text>
            {t('partner.theyKeep', {
              name: partnerName || t('common.partner'),
            })}
          </Text>
        )}
        {!!unsettled && <Text variant="strong">{unsettled}</Text>}
      </Card>
      <Button
        icon="download-outline"
        label={t('account.deletion.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('account.deletion.action')}
        busy={form.isBusy}
        onPress={handleDelete}
      />
      {!!form.error && <Banner isError text={form.error} />}
    </Screen>
  );
};
