import type { BuildConfig } from './types';

/** The page talks to the server that it came from. */
export const buildConfig: BuildConfig = {
  defaultServer: window.location.origin,
  googleWebClientId: '',
  googleIosClientId: '',
  appleSignIn: false,
};
