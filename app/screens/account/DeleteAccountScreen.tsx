import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Screen,
  Text,
  TextField,
  useFeedback,
} from '@components';
import { codeOf } from '@hooks/failures';
import { useAccount } from '@hooks/useAccount';
import { useForm } from '@hooks/useForm';
import { usePeople } from '@hooks/usePeople';
import { useSession } from '@hooks/useSession';
import type { ScreenProps } from '@routes/types';

import { useDebtText } from '../partner/useDebtText';
import { PasswordField } from './PasswordField/PasswordField';

export const DeleteAccountScreen = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode => {
  const { t } = useTranslation();
  const { email, hasPassword } = useAccount();
  const { partnerId, nameOf } = usePeople();
  const { deleteAccount } = useSession();
  const { confirm } = useFeedback();
  const unsettled = useDebtText().unsettledText();
  const form = useForm({ proof: '' });

  // An account made by Apple or Google sign-in has no password, so its address is typed instead.
  const handleDelete = (): Promise<void> =>
    form.attempt(async ({ proof }) => {
      if (hasPassword ? !proof : proof.trim().toLowerCase() !== email) {
        return {
          proof: hasPassword
            ? t('problems.required')
            : t('account.deletion.wrongEmail'),
        };
      }
      const isSure = await confirm({
        title: t('account.deletion.confirmTitle'),
        message: t('account.deletion.confirmHint'),
        confirmLabel: t('common.delete'),
        danger: true,
      });
      if (isSure) {
        try {
          await deleteAccount(hasPassword ? proof : undefined);
        } catch (failure) {
          if (codeOf(failure) === 'wrongPassword') {
            return { proof: t('account.errors.wrongCurrent') };
          }
          throw failure;
        }
      }
    });

  return (
    <Screen title={t('account.deletion.title')}>
      <Card>
        <Text>{t('account.deletion.what', { email })}</Text>
        {!!partnerId && (
          <Text>{t('partner.theyKeep', { name: nameOf(partnerId) })}</Text>
        )}
        {!!unsettled && <Text>{unsettled}</Text>}
      </Card>
      <Button
        icon="download-outline"
        label={t('account.deletion.exportFirst')}
        onPress={() => navigation.navigate('ExportEverything')}
      />
      {hasPassword ? (
        <PasswordField
          {...form.field('proof')}
          label={t('account.password')}
          onSubmit={handleDelete}
        />
      ) : (
        <TextField
          {...form.field('proof')}
          label={t('account.deletion.typeEmail')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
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
