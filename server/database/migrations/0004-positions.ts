import type { Kysely, Migration } from 'kysely';

import { Refusal } from '../../http/errors';
import { withoutPosition } from '../../media/images';

type Media = { media: { path: string; bytes: Buffer } };

/** Takes the GPS position out of the photos that earlier releases stored as they came. */
export const positions: Migration = {
  async up(db: Kysely<Media>): Promise<void> {
    const paths = await db.selectFrom('media').select('path').execute();
    for (const { path } of paths) {
      const { bytes } = await db
        .selectFrom('media')
        .select('bytes')
        .where('path', '=', path)
        .executeTakeFirstOrThrow();
      const clean = await withoutPosition(bytes).catch(error => {
        // A file that is no readable image stays as it is, and must not stop the start.
        if (error instanceof Refusal) {
          return bytes;
        }
        throw error;
      });
      if (clean !== bytes) {
        await db
          .updateTable('media')
          .set({ bytes: clean })
          .where('path', '=', path)
          .execute();
      }
    }
  },
};
