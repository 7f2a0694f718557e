import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';

const DAY_MS = 86_400_000;

/** Long enough for Undo, and for a cost that waits on a phone that is offline. */
const GRACE_MS = 30 * DAY_MS;

/** Notes which images no cost of their owner's holds, and removes those that have stayed so. */
export const sweepImages = async ({ db, now }: Context): Promise<void> => {
  const held = db
    .selectFrom('records')
    .select('records.id')
    // A stored path has no character that JSON escapes.
    .where('image_key', '=', sql<string>`'"' || media.path || '"'`)
    .where('records.owner_id', '=', sql.ref<string>('media.owner_id'));
  const loose = db
    .selectFrom('media')
    .select('media.path')
    .where(eb => eb.not(eb.exists(held)));

  await db.deleteFrom('loose_media').where('path', 'not in', loose).execute();
  await db
    .insertInto('loose_media')
    .columns(['path', 'since'])
    .expression(loose.select(eb => eb.lit(now()).as('since')))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await db
    .deleteFrom('media')
    .where('path', 'in', loose)
    .where(
      'path',
      'in',
      db
        .selectFrom('loose_media')
        .select('path')
        .where('since', '<=', now() - GRACE_MS),
    )
    .execute();
};

/** Sweeps at start and then daily. Several servers may do so at once. */
export const keepSweeping = (app: FastifyInstance, context: Context): void => {
  const sweep = (): Promise<void> =>
    sweepImages(context).catch(err => app.log.error({ err }, 'sweep failed'));
  const timer = setInterval(sweep, DAY_MS).unref();
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(timer));
};
