import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';

import { initial } from './migrations/0001-initial';
import { leftovers } from './migrations/0002-leftovers';
import { shelves } from './migrations/0003-shelves';
import { positions } from './migrations/0004-positions';
import { recordBytes } from './migrations/0005-record-bytes';
import type { Db } from './tables';

const MIGRATIONS = {
  '0001-initial': initial,
  '0002-leftovers': leftovers,
  '0003-shelves': shelves,
  '0004-positions': positions,
  '0005-record-bytes': recordBytes,
};

const isFromNewerRelease = (db: Db): Promise<boolean> =>
  sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`
    .execute(db)
    .then(
      ({ rows }) => rows.some(({ name }) => !(name in MIGRATIONS)),
      // The migration's own error says more about a database that cannot be read.
      () => false,
    );

export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw (await isFromNewerRelease(db))
      ? new Error(
          'The data is from a newer release of Life Organizer. Run that release or a later one; nothing was changed.',
        )
      : error;
  }
};
