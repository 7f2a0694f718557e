import type { FastifyInstance } from 'fastify';

import { PLAN_DAYS } from '@domain/receipts/subscription';

import { readUser, userSchema } from '../accounts/users';
import { hasModel } from '../aiModel';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { subscribe } from './subscriptions';

export const billingRoutes = (app: FastifyInstance, context: Context): void => {
  route(app, {
    method: 'POST',
    url: '/subscription',
    summary: `Make the local purchase: ${PLAN_DAYS} days, with no payment`,
    answer: userSchema,
    handler: async ({ userId }) => {
      if (hasModel(context) && !context.config.ALLOW_LOCAL_PURCHASE) {
        throw new Refusal(
          403,
          'purchaseClosed',
          'On this server, only its operator can grant a subscription',
        );
      }
      await subscribe(context, userId, PLAN_DAYS);
      return readUser(context, userId);
    },
  });
};
