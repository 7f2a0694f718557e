import { createHash, randomBytes, randomUUID, webcrypto } from 'node:crypto';

import { SignJWT } from 'jose';
import { sql } from 'kysely';

import type { Grant } from '@domain/sync/wire';

import type { Context } from '../context';
import type { Db } from '../database/tables';
import { Refusal } from '../http/errors';
import { readUser, unauthorized } from './users';

const ACCESS_MS = 60 * 60_000;
/** A session ends after this long without a refresh. An ended one is remembered for as long again. */
const IDLE_MS = 365 * 86_400_000;

/** Put before a session's id, which no access token then finds. */
const REVOKED = 'revoked:';

type Session = { id: string; user_id: string };

const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** A token always has the same successor, so a refresh whose answer was lost can be repeated. */
const successorOf = async (context: Context, token: string): Promise<string> =>
  Buffer.from(
    await webcrypto.subtle.sign(
      'HMAC',
      context.signingKey,
      Buffer.from(`refresh:${token}`),
    ),
  ).toString('base64url');

const grantOf = async (
  context: Context,
  session: Session,
  refreshToken: string,
): Promise<Grant> => ({
  accessToken: await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.user_id)
    .setJti(randomUUID())
    .setExpirationTime(new Date(context.now() + ACCESS_MS))
    .sign(context.signingKey),
  refreshToken,
  user: await readUser(context, session.user_id),
  serverTime: new Date(context.now()).toISOString(),
});

export const startSession = async (
  context: Context,
  userId: string,
): Promise<Grant> => {
  const { db, now } = context;
  const token = randomBytes(32).toString('base64url');
  const session = { id: randomUUID(), user_id: userId };
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', now() - IDLE_MS)
    .execute();
  await db
    .insertInto('sessions')
    .values({
      ...session,
      token_hash: hashOf(token),
      expires_at: now() + IDLE_MS,
    })
    .execute();
  return grantOf(context, session, token);
};

/** An unknown token may only be newer than a restored backup, so it never reads as a deletion. */
const refusalFor = async (
  db: Db,
  hash: string,
  explains: boolean,
): Promise<Refusal> => {
  const orphan = await db
    .selectFrom('orphan_tokens')
    .select('token_hash')
    .where('token_hash', '=', hash)
    .executeTakeFirst();
  if (orphan) {
    return new Refusal(401, 'accountDeleted', 'This account has been deleted');
  }
  const revoked = await db
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb('token_hash', '=', hash).or('previous_hash', '=', hash))
    .where('id', 'like', `${REVOKED}%`)
    .executeTakeFirst();
  return revoked && explains
    ? new Refusal(401, 'passwordChanged', 'Sign in with the new password')
    : unauthorized();
};

/** A refresh token works until its successor has been used. `explains` tells a change of password from other refusals. */
export const refreshSession = async (
  context: Context,
  token: string,
  explains: boolean,
): Promise<Grant> => {
  const hash = hashOf(token);
  const successor = await successorOf(context, token);
  const session = await context.db
    .updateTable('sessions')
    .set({
      token_hash: hashOf(successor),
      previous_hash: hash,
      expires_at: context.now() + IDLE_MS,
    })
    .where(eb => eb('token_hash', '=', hash).or('previous_hash', '=', hash))
    .where('expires_at', '>', context.now())
    .where('id', 'not like', `${REVOKED}%`)
    .returning(['id', 'user_id'])
    .executeTakeFirst();
  if (!session) {
    throw await refusalFor(context.db, hash, explains);
  }
  return grantOf(context, session, successor);
};

/** Ends an account's other sessions. Their rows stay, so that their devices can be told of a later deletion. */
export const revokeSessions = async (
  db: Db,
  userId: string,
  keptSessionId: string,
): Promise<void> => {
  await db
    .updateTable('sessions')
    .set({ id: sql<string>`${sql.lit(REVOKED)} || id` })
    .where('user_id', '=', userId)
    .where('id', '!=', keptSessionId)
    .where('id', 'not like', `${REVOKED}%`)
    .execute();
};

/** No token has this hash. */
export const deletionMarkOf = (userId: string): string =>
  `account:${hashOf(userId)}`;

/** Remembers an account's deletion, so that its devices can be told and no restore undoes it. */
export const orphanSessions = async (
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
): Promise<void> => {
  await db
    .deleteFrom('orphan_tokens')
    .where('expires_at', '<=', now())
    .execute();
  await db
    .insertInto('orphan_tokens')
    .values({ token_hash: deletionMarkOf(userId), expires_at: now() + IDLE_MS })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  for (const column of ['token_hash', 'previous_hash'] as const) {
    await db
      .insertInto('orphan_tokens')
      .columns(['token_hash', 'expires_at'])
      .expression(
        db
          .selectFrom('sessions')
          .select(eb => [column, eb.lit(now() + IDLE_MS).as('expires_at')])
          .where('user_id', '=', userId)
          .where(column, 'is not', null),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};

export const endSession = async (
  { db }: Context,
  token: string,
): Promise<void> => {
  const hash = hashOf(token);
  await db
    .deleteFrom('sessions')
    .where(eb => eb('token_hash', '=', hash).or('previous_hash', '=', hash))
    .execute();
};
