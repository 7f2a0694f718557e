import { randomInt } from 'node:crypto';

import type { Invite, LinkError } from '@domain/sync/wire';

import { unauthorized } from '../accounts/users';
import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import { Refusal } from '../http/errors';
import { lockUsers, withPair } from '../records/pair';
import { linkPartners } from './links';

/** No 0, 1, I or O, which are read as each other. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const LIFETIME_MS = 24 * 60 * 60_000;

const REFUSALS = {
  wrongCode: [404, 'No invite has this code'],
  ownCode: [400, 'This is your own code. Your partner enters it'],
  usedCode: [410, 'This code has been used. Ask for a new one'],
  expiredCode: [410, 'This code has expired. Ask for a new one'],
  alreadyLinked: [409, 'You already have a partner. Unlink first'],
  inviterLinked: [409, 'The person who made this code already has a partner'],
} satisfies Partial<Record<LinkError, [number, string]>>;

const refusal = (error: keyof typeof REFUSALS): Refusal => {
  const [status, message] = REFUSALS[error];
  return new Refusal(status, error, message);
};

const randomCode = (): string =>
  Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');

const findInvite = (db: Db, code: string): Promise<Tables['invites']> =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => refusal('wrongCode'));

const expireInvitesOf = async (
  db: Db,
  userIds: string[],
  now: number,
): Promise<void> => {
  await db
    .updateTable('invites')
    .set({ expires_at: now })
    .where('from_user_id', 'in', userIds)
    .where('expires_at', '>', now)
    .execute();
};

/** A new code ends the user's earlier one. */
export const createInvite = (
  context: Context,
  userId: string,
): Promise<Invite> =>
  withPair(context, userId, async ({ db, partner }) => {
    if (partner) {
      throw refusal('alreadyLinked');
    }
    const now = context.now();
    await expireInvitesOf(db, [userId], now);
    await db
      .deleteFrom('invites')
      .where('from_user_id', '=', userId)
      .where('expires_at', '<', now - LIFETIME_MS)
      .execute();
    const expiresAt = now + LIFETIME_MS;
    let invite: { code: string } | undefined;
    while (!invite) {
      invite = await db
        .insertInto('invites')
        .values({
          code: randomCode(),
          from_user_id: userId,
          expires_at: expiresAt,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('code')
        .executeTakeFirst();
    }
    return { code: invite.code, expiresAt: new Date(expiresAt).toISOString() };
  });

/** Takes the code as it was typed: in any case or width, with spaces or dashes. */
export const acceptInvite = (
  context: Context,
  userId: string,
  typed: string,
): Promise<void> =>
  context.db.transaction().execute(async db => {
    const code = typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '');
    const { from_user_id: inviterId } = await findInvite(db, code);
    const users = await lockUsers({ ...context, db }, userId, inviterId);
    // Read again under the lock: someone else may have just used it.
    const invite = await findInvite(db, code);
    const [user, partner] = [userId, inviterId].map(id =>
      users.find(row => row.id === id),
    );
    if (!user || !partner) {
      throw unauthorized();
    }

    const now = context.now();
    const obstacles = [
      ['ownCode', user === partner],
      ['alreadyLinked', user.partner_id],
      ['usedCode', invite.used_by],
      ['inviterLinked', partner.partner_id],
      ['expiredCode', invite.expires_at <= now],
    ] as const;
    const obstacle = obstacles.find(([, applies]) => applies);
    if (obstacle) {
      throw refusal(obstacle[0]);
    }

    await db
      .updateTable('invites')
      .set({ used_by: userId })
      .where('code', '=', code)
      .execute();
    await expireInvitesOf(db, [userId, inviterId], now);
    await linkPartners({ db, user, partner }, inviterId, now);
  });
