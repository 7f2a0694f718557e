import Config from 'react-native-config';

import type { BuildConfig } from './types';

/** What `.env` said when the app was built: see `.env.example`. */
export const buildConfig: BuildConfig = {
  defaultServer: Config.SERVER_URL ?? '',
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID ?? '',
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID ?? '',
  appleSignIn: Config.APPLE_SIGN_IN === 'true',
};
