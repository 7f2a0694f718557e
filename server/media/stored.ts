import { type SelectQueryBuilder, sql } from 'kysely';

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

/** The images that no record of their owner's holds. */
export const looseImages = (
  db: Db,
): SelectQueryBuilder<Tables, 'media', { path: string }> => {
  // A stored path has no character that JSON escapes.
  const key = sql<string>`'"' || media.path || '"'`;
  const holders = db
    .selectFrom('records')
    .select('records.id')
    .where('image_key', '=', key)
    .where('records.owner_id', '=', sql.ref<string>('media.owner_id'));
  // No index finds one path among several, so the records that hold several are gathered once.
  return db
    .with(
      table => table('albums').materialized(),
      query =>
        query
          .selectFrom('records')
          .select(['owner_id', 'image_key'])
          .where('image_key', 'is not', null)
          .where('image_key', 'like', '%""%'),
    )
    .selectFrom('media')
    .select('media.path')
    .where(eb => eb.not(eb.exists(holders)))
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('albums')
            .select('albums.owner_id')
            .whereRef('albums.owner_id', '=', 'media.owner_id')
            .where('image_key', 'like', sql<string>`'%' || ${key} || '%'`),
        ),
      ),
    );
};

/** Removes a user's own loose image. Any other is refused as a missing one is. */
export const removeImage = (
  context: Context,
  userId: string,
  path: string,
): Promise<void> =>
  withPair(context, userId, async ({ db }) => {
    const own = looseImages(db)
      .where('owner_id', '=', userId)
      .where('path', '=', path);
    if (!PATH.test(path) || !(await own.executeTakeFirst())) {
      throw new Refusal(
        404,
        'notFound',
        'You have no image at this path that is free of records',
      );
    }
    await db.deleteFrom('media').where('path', '=', path).execute();
  });
