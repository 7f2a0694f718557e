import { type Command, InvalidArgumentError } from 'commander';

import { PLAN_DAYS } from '@domain/receipts/subscription';

import { readUser, requireUser } from '../accounts/users';
import { type Context, withContext } from '../context';
import { endSubscription, subscribe } from './subscriptions';

const MOST_DAYS = 36_500;

const daysFrom = (text: string): number => {
  const days = Number(text);
  if (!Number.isInteger(days) || days < 1 || days > MOST_DAYS) {
    throw new InvalidArgumentError(`Use a whole number, 1 to ${MOST_DAYS}.`);
  }
  return days;
};

/** Changes an account's subscription and prints where it then stands. */
const change = (
  email: string,
  work: (context: Context, userId: string) => Promise<void>,
): Promise<void> =>
  withContext(async context => {
    const found = await requireUser(context.db, email);
    await work(context, found.id);
    const user = await readUser(context, found.id);
    console.log(
      user.subscriptionActive
        ? `${user.email} subscribes until ${user.subscriptionExpiresAt}`
        : `${user.email} has no subscription`,
    );
  });

export const billingCommands = (program: Command): void => {
  program
    .command('grant-subscription <email>')
    .description('let an account read receipts')
    .option('--days <days>', 'how long from now', daysFrom, PLAN_DAYS)
    .action((email: string, { days }: { days: number }) =>
      change(email, (context, userId) => subscribe(context, userId, days)),
    );

  program
    .command('end-subscription <email>')
    .description("end an account's subscription now")
    .action((email: string) => change(email, endSubscription));
};
