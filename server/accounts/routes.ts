import type { FastifyInstance } from 'fastify';

import { passwordChangeSchema } from '@domain/accounts/credentials';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { limitFailures } from '../limits';
import { failedAttempts } from './attempts';
import { deleteAccount } from './deleteAccount';
import { matchesPassword } from './passwords';
import { setPassword } from './setPassword';
import { readUser, unauthorized, userSchema } from './users';

export const accountRoutes = (app: FastifyInstance, context: Context): void => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/account',
    summary: 'The signed-in user',
    answer: userSchema,
    handler: ({ userId }) => readUser(context, userId),
  });

  route(app, {
    method: 'DELETE',
    url: '/account',
    summary: 'Delete the account with its records, images and sessions',
    handler: ({ userId }) => deleteAccount(context, userId),
  });

  route(app, {
    method: 'POST',
    url: '/account/password',
    summary: 'Change the password and sign out every other device',
    body: passwordChangeSchema,
    handler: ({ body, userId, request }) =>
      limitFailures(
        context,
        [failedAttempts(`password:${userId}`, 10)],
        async () => {
          const { password_hash: hash } = await db
            .selectFrom('users')
            .select('password_hash')
            .where('id', '=', userId)
            .executeTakeFirstOrThrow(unauthorized);
          const current = body.currentPassword ?? '';
          const isKnown =
            !hash ||
            (await matchesPassword(current, hash)) ||
            // The repeat of a change whose answer was lost.
            (await matchesPassword(body.newPassword, hash));
          if (!isKnown) {
            // Not 401, which would make a client refresh and try again.
            throw new Refusal(403, 'wrongPassword', 'Wrong current password');
          }
          await setPassword(db, userId, body.newPassword, request.sessionId);
        },
      ),
  });
};
