import { unauthorized } from '../accounts/users';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Db, UserRow } from '../database/tables';

/** A user and their partner, locked for one transaction. */
export type Pair = { db: Db; user: UserRow; partner: UserRow | null };

const selectUsers = (locksRows: boolean) =>
  prepared((db, [userId, otherId]: string[]) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('id', 'in', [
        userId,
        otherId ??
          db.selectFrom('users').select('partner_id').where('id', '=', userId),
      ])
      .orderBy('id')
      .$if(locksRows, query => query.forNoKeyUpdate()),
  );

const selectLocked = selectUsers(true);
const selectPlain = selectUsers(false);

/**
 * Locks a user and another, by default their partner, until the transaction ends: in one order,
 * so that two servers never deadlock. Feed positions are given out only under this lock, so they
 * commit in order and a cursor skips none.
 */
export const lockUsers = async (
  { db, locksRows }: Pick<Context, 'db' | 'locksRows'>,
  ...ids: [userId: string] | [userId: string, otherId: string]
): Promise<UserRow[]> =>
  (await (locksRows ? selectLocked : selectPlain)(db, ids)).rows;

/** Runs work in a transaction that excludes every other write by the user or their partner. */
export const withPair = async <Result>(
  context: Context,
  userId: string,
  work: (pair: Pair) => Promise<Result>,
): Promise<Result> => {
  const done = await context.db.transaction().execute(async db => {
    const rows = await lockUsers({ ...context, db }, userId);
    const user = rows.find(row => row.id === userId);
    if (!user) {
      throw unauthorized();
    }
    const partner = rows.find(row => row.id === user.partner_id) ?? null;
    const linkedMeanwhile = user.partner_id && !partner;
    return linkedMeanwhile
      ? null
      : { result: await work({ db, user, partner }) };
  });
  return done ? done.result : withPair(context, userId, work);
};
