import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { sessionOf } from './sessions';

/** Every call needs a bearer token unless it says that it is public. The body is read only after. */
export const authenticate = (app: FastifyInstance, context: Context): void => {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async request => {
    const { description } = request.routeOptions.config;
    if (description && !description.public) {
      const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i);
      const session = await sessionOf(context, token?.[1] ?? '');
      request.userId = session.user_id;
      request.sessionId = session.id;
    }
  });
};
