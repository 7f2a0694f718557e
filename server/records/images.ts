import type { Db } from '../database/tables';

/** As JSON, since PostgreSQL refuses some characters that a path could be given. */
export const imageKeyOf = (path: string): string => JSON.stringify(path);

/** An image is seen by whoever uploaded it, and by whoever sees a record of theirs that holds it. */
export const maySeeImage = async (
  db: Db,
  userId: string,
  image: { path: string; owner_id: string },
): Promise<boolean> =>
  image.owner_id === userId ||
  (await db
    .selectFrom('records')
    .select('id')
    .where('image_key', '=', imageKeyOf(image.path))
    .where('owner_id', '=', image.owner_id)
    .where('guest_id', '=', userId)
    .executeTakeFirst()) !== undefined;
