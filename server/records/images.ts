import type { Db } from '../database/tables';

/**
 * The paths that a record holds, side by side. Each is in JSON, since PostgreSQL refuses some
 * characters that a path could be given.
 */
export const imageKeyOf = (paths: readonly string[]): string | null =>
  paths.map(path => JSON.stringify(path)).join('') || null;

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
    .where('image_key', 'like', `%${imageKeyOf([image.path])}%`)
    .where('owner_id', '=', image.owner_id)
    .where('guest_id', '=', userId)
    .executeTakeFirst()) !== undefined;
