import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { loginSchema, registrationSchema } from '@domain/accounts/credentials';
import { dateTime } from '@domain/entities/fields';
import type { Grant, SignInOptions } from '@domain/sync/wire';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { limitFailures } from '../limits';
import { failedAttempts } from './attempts';
import { hashPassword, matchesPassword } from './passwords';
import {
  configuredPlatforms,
  platformSchema,
  platformSignInSchema,
  userOfIdToken,
} from './platforms';
import { endSession, refreshSession, startSession } from './sessions';
import {
  createUser,
  findUserByEmail,
  requireOpenRegistration,
  userSchema,
} from './users';

const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  serverTime: dateTime,
}) satisfies z.ZodType<Grant>;

const tokenSchema = z.object({ refreshToken: z.string() });

export const signInRoutes = (app: FastifyInstance, context: Context): void => {
  const { config, db } = context;

  route(app, {
    method: 'GET',
    url: '/auth/options',
    summary: 'How one can sign in to this server',
    public: true,
    answer: z.object({
      registrationOpen: z.boolean(),
      contact: z.string().nullable(),
      platforms: z.array(platformSchema),
    }),
    handler: async (): Promise<SignInOptions> => ({
      registrationOpen: config.REGISTRATION_OPEN,
      contact: config.OPERATOR_CONTACT ?? null,
      platforms: configuredPlatforms(config),
    }),
  });

  route(app, {
    method: 'POST',
    url: '/auth/register',
    summary: 'Make an account and sign in',
    public: true,
    body: registrationSchema,
    answer: grantSchema,
    handler: async ({ body: { password, ...user } }) => {
      requireOpenRegistration(config);
      const passwordHash = await hashPassword(password);
      const userId = await createUser(context, { ...user, passwordHash });
      return startSession(context, userId);
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in with an e-mail and a password',
    public: true,
    body: loginSchema,
    answer: grantSchema,
    handler: ({ body: { email, password }, request: { ip } }) => {
      // The tight limit is per address, so that a stranger cannot lock the owner out with ten guesses.
      const limits = [
        failedAttempts(`login:${ip}:${email}`, 10),
        failedAttempts(`login-from:${ip}`, 300),
        failedAttempts(`login-to:${email}`, 100),
      ];
      return limitFailures(context, limits, async () => {
        const user = await findUserByEmail(db, email);
        if (!(await matchesPassword(password, user?.password_hash)) || !user) {
          throw new Refusal(401, 'wrongPassword', 'Wrong e-mail or password');
        }
        return startSession(context, user.id);
      });
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/platform',
    summary: 'Sign in, or make an account, with an Apple or Google ID token',
    public: true,
    body: platformSignInSchema,
    answer: grantSchema,
    handler: async ({ body }) =>
      startSession(context, await userOfIdToken(context, body)),
  });

  route(app, {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    public: true,
    body: tokenSchema.extend({ explain: z.boolean().nullish() }),
    answer: grantSchema,
    handler: ({ body }) =>
      refreshSession(context, body.refreshToken, Boolean(body.explain)),
  });

  route(app, {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End the session of a refresh token',
    public: true,
    body: tokenSchema,
    handler: ({ body }) => endSession(context, body.refreshToken),
  });
};
