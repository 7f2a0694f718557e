import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Picture,
  Screen,
  Segmented,
  Stack,
  Text,
  TextField,
} from '@components';
import { useSession } from '@hooks/useSession';

import { PasswordField } from '../PasswordField/PasswordField';
import { LeftCopies } from './LeftCopies';
import { useSignIn } from './useSignIn';

export const SignInScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const { form, options, vendors, ...signIn } = useSignIn();
  const [isNew, setIsNew] = useState(false);
  const [hasForgotten, setHasForgotten] = useState(false);
  const password = useRef<TextInput>(null);

  const contact = options?.contact;
  const isClosed = isNew && options?.registrationOpen === false;

  const handleSubmit = (): Promise<void> => signIn.submit(isNew);

  const handleMode = (mode: boolean): void => {
    setIsNew(mode);
    form.clearErrors();
  };

  return (
    <Screen>
      <Stack gap={4}>
        <Picture icon="leaf-outline" />
        <Text variant="title" role="heading" align="center">
          {t('common.appName')}
        </Text>
        <Text tone="muted" align="center">
          {t('account.tagline')}
        </Text>
      </Stack>
      {hasExpired && <Banner text={t('account.expired')} />}
      <Segmented
        label={t('account.mode')}
        options={[
          { value: false, label: t('account.returning') },
          { value: true, label: t('account.newcomer') },
        ]}
        value={isNew}
        onChange={handleMode}
      />
      {signIn.asksForServer && (
        <TextField
          {...form.field('server')}
          label={t('account.server')}
          hint={t('account.serverHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onBlur={signIn.commitServer}
        />
      )}
      {isClosed ? (
        <Banner
          text={
            contact
              ? t('account.closedContact', { contact })
              : t('account.closed')
          }
        />
      ) : (
        <>
          {isNew && (
            <TextField
              {...form.field('displayName')}
              label={t('account.name')}
              hint={t('account.nameHint')}
              autoComplete="given-name"
            />
          )}
          <TextField
            {...form.field('email')}
            label={t('account.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="email"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => password.current?.focus()}
          />
          <PasswordField
            {...form.field('password')}
            ref={password}
            label={t('account.password')}
            isNew={isNew}
            onSubmit={handleSubmit}
          />
          {!!form.error && <Banner isError text={form.error} />}
          <Button
            kind="main"
            label={t(isNew ? 'account.register' : 'account.signIn')}
            busy={form.isBusy}
            onPress={handleSubmit}
          />
          {vendors.map(vendor => (
            <Button
              key={vendor}
              icon={`logo-${vendor}`}
              label={t(`account.platforms.${vendor}`)}
              disabled={form.isBusy}
              onPress={() => signIn.continueWith(vendor)}
            />
          ))}
        </>
      )}
      {!isNew &&
        (hasForgotten ? (
          <Banner
            text={
              contact
                ? t('account.askContact', { contact })
                : t('account.askOperator')
            }
          />
        ) : (
          <Button
            kind="plain"
            label={t('account.forgot')}
            onPress={() => setHasForgotten(true)}
          />
        ))}
      <LeftCopies />
    </Screen>
  );
};
