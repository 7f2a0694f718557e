import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, Text, useFeedback } from '@components';
import { passwordChangeSchema } from '@domain/accounts/credentials';
import { problemsOf } from '@domain/entities/problems';
import { codeOf } from '@hooks/failures';
import { useAccount } from '@hooks/useAccount';
import { useApi } from '@hooks/useApi';
import { errorsOf, useForm } from '@hooks/useForm';
import type { ScreenProps } from '@routes/types';
import { needsConnection } from '@services/api/errors';

import { PasswordField } from './PasswordField/PasswordField';

export const PasswordScreen = ({
  navigation,
}: ScreenProps<'Password'>): ReactNode => {
  const { t } = useTranslation();
  const { hasPassword } = useAccount();
  const { call } = useApi();
  const { notify } = useFeedback();
  const form = useForm({ currentPassword: '', newPassword: '' });
  const next = useRef<TextInput>(null);

  const handleSubmit = (): Promise<void> =>
    form.attempt(async values => {
      const { data, error } = passwordChangeSchema.safeParse(values);
      if (!data) {
        return errorsOf(problemsOf(error));
      }
      try {
        await call('POST', '/account/password', data);
      } catch (failure) {
        if (codeOf(failure) === 'wrongPassword') {
          return { currentPassword: t('account.errors.wrongCurrent') };
        }
        if (needsConnection(failure)) {
          return { root: t('account.newPassword.unanswered') };
        }
        throw failure;
      }
      notify(t('account.newPassword.changed'));
      navigation.goBack();
    });

  return (
    <Screen
      title={t(`account.newPassword.${hasPassword ? 'change' : 'set'}`)}
      footer={
        <>
          {!!form.error && <Banner isError text={form.error} />}
          <Button
            kind="main"
            label={t('common.save')}
            busy={form.isBusy}
            onPress={handleSubmit}
          />
        </>
      }>
      {hasPassword && (
        <PasswordField
          {...form.field('currentPassword')}
          label={t('account.newPassword.current')}
          onSubmit={() => next.current?.focus()}
        />
      )}
      <PasswordField
        {...form.field('newPassword')}
        isNew
        ref={next}
        label={t('account.newPassword.next')}
        onSubmit={handleSubmit}
      />
      <Text tone="muted">{t('account.newPassword.hint')}</Text>
    </Screen>
  );
};
