import { sql } from 'kysely';

import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import { Refusal } from '../http/errors';
import { maySeeImage } from '../records/images';
import { withPair } from '../records/pair';

const PATH = /^[\w-]+$/;

/** Someone else's image is refused just as a missing one is. */
export const readImage = async (
  db: Db,
  userId: string,
  path: string,
): Promise<Tables['media']> => {
  const image = PATH.test(path)
    ? await db
        .selectFrom('media')
        .selectAll()
        .where('path', '=', path)
        .executeTakeFirst()
    : undefined;
  if (!image || !(await maySeeImage(db, userId, image))) {
    throw new Refusal(404, 'notFound', 'There is no image at this path');
  }
  return image;
};

/** Stores an image within its owner's quota. A repeat stores nothing. */
export const storeImage = (
  context: Context,
  image: Tables['media'],
): Promise<void> =>
  withPair(context, image.owner_id, async ({ db }) => {
    const quota = context.config.PHOTO_QUOTA_MB;
    const { used } = await db
      .selectFrom('media')
      .select(sql<number>`coalesce(sum(length(bytes)), 0)`.as('used'))
      .where('owner_id', '=', image.owner_id)
      .where('path', '!=', image.path)
      .executeTakeFirstOrThrow();
    if (used + image.bytes.length > quota * 2 ** 20) {
      throw new Refusal(
        413,
        'photosFull',
        `An account's photos can take ${quota} MB at most`,
      );
    }
    await db
      .insertInto('media')
      .values(image)
      .onConflict(conflict => conflict.column('path').doNothing())
      .execute();
  });
