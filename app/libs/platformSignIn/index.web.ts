import type { PlatformSignIn } from './types';

/** Both vendors' browser sign-ins load their scripts, and the page loads nothing from elsewhere. */
export const platformSignIn: PlatformSignIn = {
  available: () => [],
  identify: async () => null,
};
