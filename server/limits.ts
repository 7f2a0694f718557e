import { createHash } from 'node:crypto';

import type { Context } from './context';
import { Refusal } from './http/errors';

/** So many uses in a window that starts with the first. Counted in the database, so servers share it. */
export type Limit = {
  /** What is counted and for whom, such as `ai:<user id>`. Stored hashed. */
  key: string;
  max: number;
  windowMs: number;
  /** The code and message of the 429 answer. */
  error: string;
  message: string;
};

const keyOf = (limit: Limit): string =>
  createHash('sha256').update(limit.key).digest('base64url');

const refusalOf = (limit: Limit, waitMs: number): Refusal =>
  new Refusal(429, limit.error, limit.message, {
    'retry-after': String(Math.ceil(waitMs / 1000)),
  });

/** Counts one use, and refuses it when it is past the limit. Call it outside a transaction. */
export const spend = async (
  { db, now }: Context,
  limit: Limit,
): Promise<void> => {
  await db.deleteFrom('counters').where('expires_at', '<=', now()).execute();
  const counter = await db
    .insertInto('counters')
    .values({ key: keyOf(limit), uses: 1, expires_at: now() + limit.windowMs })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet(eb => ({ uses: eb('counters.uses', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counter.uses > limit.max) {
    await refund({ db }, limit);
    throw refusalOf(limit, counter.expires_at - now());
  }
};

/** Takes back one use. */
export const refund = async (
  { db }: Pick<Context, 'db'>,
  limit: Limit,
): Promise<void> => {
  await db
    .updateTable('counters')
    .set(eb => ({ uses: eb('uses', '-', 1) }))
    .where('key', '=', keyOf(limit))
    .where('uses', '>', 0)
    .execute();
};

/** Counts an attempt before it runs, so that parallel guesses count too, and takes it back if it succeeds. */
export const limitFailures = async <Result>(
  context: Context,
  [limit, ...others]: Limit[],
  attempt: () => Promise<Result>,
): Promise<Result> => {
  if (!limit) {
    return attempt();
  }
  await spend(context, limit);
  const result = await limitFailures(context, others, attempt);
  await refund(context, limit);
  return result;
};
