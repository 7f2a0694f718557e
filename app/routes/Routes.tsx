import { type ReactNode, useMemo } from 'react';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Button, EmptyState, FeedbackProvider, Screen } from '@components';
import { useSession } from '@hooks/useSession';
import { useHiddenSplash } from '@libs/splash';
import { logError } from '@libs/log';
import { SignInScreen } from '@screens/account/SignInScreen/SignInScreen';
import { ReminderKeeper } from '@screens/tasks/ReminderKeeper';

import { linking } from './linking';
import { SignedIn } from './SignedIn';

export const Routes = (): ReactNode => {
  const { t } = useTranslation();
  const { status, userId, reload } = useSession();
  const { theme } = useUnistyles();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.colors.page },
    }),
    [theme],
  );
  useHiddenSplash(status !== 'loading');

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title={t('common.loadFailed')}
          hint={t('common.loadFailedHint')}>
          {/* Another failure leaves this screen up. */}
          <Button
            kind="accent"
            label={t('common.restart')}
            onPress={() =>
              reload().catch(error =>
                logError('The stored data could not be read', error),
              )
            }
          />
        </EmptyState>
      </Screen>
    );
  }
  // Keyed, so that no screen, question or Undo passes from one account to the next.
  return (
    <FeedbackProvider key={userId}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}>
        {status === 'signedIn' ? <SignedIn /> : <SignInScreen />}
        <ReminderKeeper />
      </NavigationContainer>
    </FeedbackProvider>
  );
};
