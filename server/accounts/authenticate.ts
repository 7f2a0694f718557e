import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { LruMap } from 'toad-cache';

import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { unauthorized } from './users';

/** A token's signature is checked once while it is among this many last used. */
const KEPT_TOKENS = 2_000;

/** The session's id, and when the token expires in seconds since 1970. */
type Claims = { sid: string; exp: number };

const selectSession = prepared((db, [id]: [string]) =>
  db.selectFrom('sessions').select('user_id').where('id', '=', id),
);

/** Every call needs a bearer token unless it says that it is public. The body is read only after. */
export const authenticate = (
  app: FastifyInstance,
  { db, now, signingKey }: Context,
): void => {
  const verified = new LruMap<Claims>(KEPT_TOKENS);

  const verify = async (token: string): Promise<Claims> => {
    const { payload } = await jwtVerify<Claims>(token, signingKey, {
      algorithms: ['HS256'],
      currentDate: new Date(now()),
    }).catch(() => {
      throw unauthorized();
    });
    verified.set(token, payload);
    return payload;
  };

  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async request => {
    const { description } = request.routeOptions.config;
    if (description && !description.public) {
      const [, token = ''] =
        request.headers.authorization?.match(/^Bearer +(\S+)$/i) ?? [];
      const { sid, exp } = verified.get(token) ?? (await verify(token));
      // The database is always asked, so that signing out takes effect at once on every server.
      const [session] = (await selectSession(db, [sid])).rows;
      if (!session || exp * 1_000 <= now()) {
        throw unauthorized();
      }
      request.userId = session.user_id;
      request.sessionId = sid;
    }
  });
};
