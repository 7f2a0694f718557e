import { DAY_MS } from '@domain/dates/days';

import { readUser } from '../accounts/users';
import type { Context } from '../context';
import { Refusal } from '../http/errors';

/** Subscribes an account for so many days from now. It never shortens a subscription. */
export const subscribe = async (
  { db, now }: Context,
  userId: string,
  days: number,
): Promise<void> => {
  const until = now() + days * DAY_MS;
  await db
    .updateTable('users')
    .set({ subscription_expires_at: until })
    .where('id', '=', userId)
    .where(eb =>
      eb.or([
        eb('subscription_expires_at', 'is', null),
        eb('subscription_expires_at', '<', until),
      ]),
    )
    .execute();
};

export const endSubscription = async (
  { db, now }: Context,
  userId: string,
): Promise<void> => {
  await db
    .updateTable('users')
    .set({ subscription_expires_at: now() })
    .where('id', '=', userId)
    .where('subscription_expires_at', '>', now())
    .execute();
};

export const requireSubscription = async (
  context: Context,
  userId: string,
): Promise<void> => {
  if (!(await readUser(context, userId)).subscriptionActive) {
    throw new Refusal(
      403,
      'subscriptionRequired',
      'Reading receipts needs an active subscription',
    );
  }
};
