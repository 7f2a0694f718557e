import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { email as emailSchema } from '@domain/accounts/credentials';
import { dateTime, id } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';
import type { User } from '@domain/sync/wire';

import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Db, UserRow } from '../database/tables';
import { Refusal } from '../http/errors';

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  partnerId: id.nullable(),
  partnerName: z.string().nullable(),
  linkedAt: dateTime.nullable(),
  pushToken: z.string().nullable(),
  subscriptionActive: z.boolean(),
  subscriptionExpiresAt: dateTime.nullable(),
  createdAt: dateTime,
  hasPassword: z.boolean(),
}) satisfies z.ZodType<User>;

export const unauthorized = (): Refusal =>
  new Refusal(401, 'unauthorized', 'Sign in again', {
    'www-authenticate': 'Bearer',
  });

type UserWithPartner = UserRow & { partner_name: string | null };

export const toDateTime = (instant: number | null): string | null =>
  instant === null ? null : new Date(instant).toISOString();

export const toUser = (row: UserWithPartner, now: number): User => ({
  id: row.id,
  email: row.email,
  displayName: row.display_name,
  partnerId: row.partner_id,
  partnerName: row.partner_name,
  linkedAt: row.partner_id && toDateTime(row.linked_at),
  // Notices travel by sync, so no device registers a token.
  pushToken: null,
  subscriptionActive: (row.subscription_expires_at ?? 0) > now,
  subscriptionExpiresAt: toDateTime(row.subscription_expires_at),
  createdAt: new Date(row.created_at).toISOString(),
  hasPassword: row.password_hash !== null,
});

const selectUser = prepared((db, [userId]: [string]) =>
  db
    .selectFrom('users')
    .leftJoin('users as partner', 'partner.id', 'users.partner_id')
    .selectAll('users')
    .select('partner.display_name as partner_name')
    .where('users.id', '=', userId),
);

export const readUserRow = async (
  db: Db,
  userId: string,
): Promise<UserWithPartner> => {
  const [user] = (await selectUser(db, [userId])).rows;
  if (!user) {
    throw unauthorized();
  }
  return user;
};

export const readUser = async (
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
): Promise<User> => toUser(await readUserRow(db, userId), now());

/** Takes the address as it was typed. */
export const findUserByEmail = (
  db: Db,
  email: string,
): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', emailSchema.safeParse(email).data ?? '')
    .executeTakeFirst();

/** For an operator's command. */
export const requireUser = async (db: Db, email: string): Promise<UserRow> => {
  const user = await findUserByEmail(db, email);
  if (!user) {
    throw new Error(`No account has the e-mail ${email}`);
  }
  return user;
};

type NewUser = {
  email: string;
  displayName?: string | null;
  passwordHash: string | null;
};

/** Returns the new account's id. */
export const createUser = async (
  { db, now }: Pick<Context, 'db' | 'now'>,
  { email, displayName, passwordHash }: NewUser,
): Promise<string> => {
  const user = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      display_name: displayName || email.split('@')[0].slice(0, LIMITS.name),
      password_hash: passwordHash,
      seq: 0,
      record_bytes: 0,
      created_at: now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(409, 'emailTaken', 'This e-mail already has an account'),
    );
  return user.id;
};

export const requireOpenRegistration = (config: Context['config']): void => {
  if (!config.REGISTRATION_OPEN) {
    throw new Refusal(
      403,
      'registrationClosed',
      'This server takes no new accounts',
    );
  }
};
