import { type ReactNode, useEffect, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FeedbackProvider, Screen } from '@components';
import { useSession } from '@hooks/useSession';
import { logError } from '@libs/log';
import { notifications } from '@libs/notifications';
import { useHiddenSplash } from '@libs/splash';
import { SignInScreen } from '@screens/account/SignInScreen/SignInScreen';

import { useSignedInCode } from './useSignedInCode';

type FailureProps = { title: string; hint: string; onRestart: () => void };

const Failure = ({ title, hint, onRestart }: FailureProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="bandage-outline" title={title} hint={hint}>
        <Button kind="accent" label={t('common.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
};

/** Whatever this imports is sent to a browser before the sign-in form shows. */
export const Routes = (): ReactNode => {
  const { t } = useTranslation();
  const { status, userId, reload } = useSession();
  const { SignedIn, retry } = useSignedInCode(status === 'signedIn');
  const isLoading =
    status === 'loading' || (status === 'signedIn' && !SignedIn && !retry);
  const [hasShown, setHasShown] = useState(false);
  if (!isLoading && !hasShown) {
    setHasShown(true);
  }
  useHiddenSplash(hasShown);

  // Not when the screens unmount, which also happens when Android closes the activity.
  useEffect(() => {
    if (status === 'signedOut') {
      notifications.clear();
    }
  }, [status]);

  if (isLoading) {
    // At a launch the splash is still up. After signing in, a slow connection shows this.
    return (
      hasShown && (
        <Screen>
          <EmptyState
            icon="cloud-download-outline"
            title={t('install.fetching')}
          />
        </Screen>
      )
    );
  }
  if (status === 'failed') {
    return (
      <Failure
        title={t('common.loadFailed')}
        hint={t('common.loadFailedHint')}
        // Another failure leaves this screen up.
        onRestart={() =>
          reload().catch(error =>
            logError('The stored data could not be read', error),
          )
        }
      />
    );
  }
  if (userId && retry) {
    return (
      <Failure
        title={t('common.needsConnection')}
        hint={t('install.notFetched')}
        onRestart={retry}
      />
    );
  }
  // Keyed, so that no screen, question or Undo passes from one account to the next.
  return (
    <FeedbackProvider key={userId}>
      {userId && SignedIn ? <SignedIn userId={userId} /> : <SignInScreen />}
    </FeedbackProvider>
  );
};
