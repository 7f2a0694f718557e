import type { Platform } from '@domain/sync/wire';

export type Identity = {
  idToken: string;
  displayName: string | null;
  /** Apple's alone: the free edition of the Google library takes none. */
  nonce?: string;
};

export type PlatformSignIn = {
  /** The platforms that this build and device can use. */
  available(): Platform[];
  /** Shows the platform's own sheet. Null when the user closes it. */
  identify(platform: Platform): Promise<Identity | null>;
};
