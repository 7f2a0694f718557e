import type { FastifyInstance } from 'fastify';

import { DAY_MS } from '@domain/dates/days';

import type { Context } from '../context';
import { looseImages } from './stored';

/** Long enough for Undo, and for a record that waits on a phone that is offline. */
const GRACE_MS = 30 * DAY_MS;

/** Notes which images no record of their owner's holds, and removes those that have stayed so. */
export const sweepImages = async ({ db, now }: Context): Promise<void> => {
  const loose = looseImages(db);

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
