import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { Platform } from '@domain/sync/wire';

export type PlatformKeys = Record<Platform, JWTVerifyGetKey>;

/** Each set is fetched when a token of its platform is first checked. */
export const publishedKeys = (): PlatformKeys => ({
  apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  google: createRemoteJWKSet(
    new URL('https://www.googleapis.com/oauth2/v3/certs'),
  ),
});
