import { createHash } from 'node:crypto';

import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { displayName, email } from '@domain/accounts/credentials';
import type { Platform } from '@domain/sync/wire';

import type { Config } from '../config';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { createUser, requireOpenRegistration } from './users';

const PLATFORMS = {
  apple: { issuer: ['https://appleid.apple.com'], setting: 'APPLE_CLIENT_IDS' },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    setting: 'GOOGLE_CLIENT_IDS',
  },
} satisfies Record<Platform, { issuer: string[]; setting: keyof Config }>;

export const platformSchema = z.enum(['apple', 'google']);

export const platformSignInSchema = z.object({
  platform: platformSchema,
  idToken: z.string().max(8_192),
  nonce: z.string().max(256).optional(),
  displayName,
});

type SignIn = z.infer<typeof platformSignInSchema>;

/** Apple sends `email_verified` as a boolean or as text. */
const profileSchema = z.object({
  email,
  email_verified: z.literal([true, 'true']),
  name: displayName.catch(null),
});

export const configuredPlatforms = (config: Config): Platform[] =>
  platformSchema.options.filter(
    platform => config[PLATFORMS[platform].setting].length > 0,
  );

const badToken = (message: string): Refusal =>
  new Refusal(401, 'badIdToken', message);

const claimsOf = async (context: Context, { platform, idToken }: SignIn) => {
  if (!configuredPlatforms(context.config).includes(platform)) {
    throw new Refusal(
      403,
      'platformOff',
      `Sign-in by ${platform} is not set up`,
    );
  }
  const { issuer, setting } = PLATFORMS[platform];
  try {
    const { payload } = await jwtVerify(
      idToken,
      context.platformKeys[platform],
      {
        issuer,
        audience: context.config[setting],
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(context.now()),
        clockTolerance: 60,
      },
    );
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError &&
      !(error instanceof errors.JWKSTimeout)
      ? badToken('The ID token is not valid for this app')
      : new Refusal(
          424,
          'platformUnreachable',
          `Could not reach ${platform}`,
        ).because(error);
  }
};

/**
 * Apple's token holds the hash of a nonce that only the phone knows, so a leaked token is of no use
 * alone. Google's may hold one that its library keeps to itself.
 */
const fitsNonce = ({ platform, nonce }: SignIn, claim: unknown): boolean =>
  platform !== 'apple' ||
  claim === (nonce && createHash('sha256').update(nonce).digest('hex'));

/** Accounts are found by the platform's own id for the person. An e-mail that is taken is refused, never joined. */
export const userOfIdToken = async (
  context: Context,
  signIn: SignIn,
): Promise<string> => {
  const claims = await claimsOf(context, signIn);
  if (!fitsNonce(signIn, claims.nonce)) {
    throw badToken('The ID token was not made for this nonce');
  }
  const identity = { platform: signIn.platform, subject: String(claims.sub) };
  return context.db.transaction().execute(async db => {
    const known = await db
      .selectFrom('identities')
      .select('user_id')
      .where(eb => eb.and(identity))
      .executeTakeFirst();
    if (known) {
      return known.user_id;
    }
    requireOpenRegistration(context.config);
    const profile = profileSchema.safeParse(claims).data;
    if (!profile) {
      throw badToken('The ID token names no verified e-mail');
    }
    const userId = await createUser(
      { ...context, db },
      {
        email: profile.email,
        displayName: signIn.displayName || profile.name,
        passwordHash: null,
      },
    );
    await db
      .insertInto('identities')
      .values({ ...identity, user_id: userId })
      .execute();
    return userId;
  });
};
