import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { dateTime } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';

import { failedAttempts } from '../accounts/attempts';
import { readUser, userSchema } from '../accounts/users';
import type { Context } from '../context';
import { route } from '../http/route';
import { limitFailures } from '../limits';
import { withPair } from '../records/pair';
import { acceptInvite, createInvite } from './invites';
import { unlink } from './unlink';

export const partnerRoutes = (app: FastifyInstance, context: Context): void => {
  route(app, {
    method: 'POST',
    url: '/partner/invites',
    summary: 'Make a code for a partner to enter',
    answer: z.object({ code: z.string(), expiresAt: dateTime }),
    handler: ({ userId }) => createInvite(context, userId),
  });

  route(app, {
    method: 'POST',
    url: '/partner',
    summary: 'Link with whoever made a code',
    body: z.object({ code: z.string().max(LIMITS.name) }),
    answer: userSchema,
    handler: async ({ userId, body, request }) => {
      const limits = [
        failedAttempts(`invite:${userId}`, 10),
        failedAttempts(`invite-from:${request.ip}`, 300),
      ];
      await limitFailures(context, limits, () =>
        acceptInvite(context, userId, body.code),
      );
      return readUser(context, userId);
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/partner',
    summary: 'Unlink: each person keeps their own records and their own past',
    handler: ({ userId }) =>
      withPair(context, userId, pair => unlink(pair, context.now())),
  });
};
