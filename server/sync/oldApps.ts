import { currentRecord } from '@domain/entities/stored';
import { requiredFeatures } from '@domain/sync/versions';

import type { Db } from '../database/tables';
import { Refusal } from '../http/errors';
import type { Stretch } from './feed';

/** Stops an app before the first record that it would get wrong. Its cursor stays, so it misses nothing once updated. */
export const refuseOldApp = async (
  db: Db,
  knows: readonly string[],
  [userId, after, upTo]: Stretch,
): Promise<void> => {
  const unknown = requiredFeatures().filter(
    ({ name }) => !knows.includes(name),
  );
  for (const { entity, isUsedBy } of after < upTo ? unknown : []) {
    const rows = await db
      .selectFrom('records')
      .select('body')
      .where(eb => eb.or({ owner_id: userId, guest_id: userId }))
      .where('seq', '>', after)
      .where('seq', '<=', upTo)
      .where('entity', '=', entity)
      .execute();
    if (
      rows.some(
        ({ body }) =>
          body && isUsedBy(currentRecord(entity, JSON.parse(body)) as never),
      )
    ) {
      throw new Refusal(
        426,
        'appTooOld',
        'Update the app: it is too old to show some of your records correctly',
      );
    }
  }
};
