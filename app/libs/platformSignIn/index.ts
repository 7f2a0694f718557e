import { Platform } from 'react-native';

import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { buildConfig } from '../buildConfig';
import type { Identity, PlatformSignIn } from './types';

const identityOf = (
  idToken: string | null,
  name: string | null | undefined,
): Identity => {
  if (!idToken) {
    throw new Error('The platform gave no ID token');
  }
  return { idToken, displayName: name ?? null };
};

const withApple = async (): Promise<Identity | null> => {
  try {
    const { identityToken, fullName, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library's guide asks for the name before the e-mail.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    // The library makes the nonce, and Apple puts its hash in the token.
    return { ...identityOf(identityToken, fullName?.givenName), nonce };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
};

const withGoogle = async (): Promise<Identity | null> => {
  GoogleSignin.configure({
    webClientId: buildConfig.googleWebClientId,
    iosClientId: buildConfig.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  // Otherwise Android picks the last Google account without asking.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  return data && identityOf(data.idToken, data.user.givenName);
};

export const platformSignIn: PlatformSignIn = {
  available: () => {
    const { appleSignIn, googleWebClientId, googleIosClientId } = buildConfig;
    const isSetUp = {
      apple: appleSignIn && appleAuth.isSupported,
      google: googleWebClientId && (Platform.OS !== 'ios' || googleIosClientId),
    };
    return (['apple', 'google'] as const).filter(name => isSetUp[name]);
  },
  identify: platform => (platform === 'apple' ? withApple() : withGoogle()),
};
