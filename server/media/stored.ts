import type { Db, Tables } from '../database/tables';
import { Refusal } from '../http/errors';
import { maySeeImage } from '../records/images';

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
