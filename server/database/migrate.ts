import { Migrator } from 'kysely';

import { initial } from './migrations/0001-initial';
import { leftovers } from './migrations/0002-leftovers';
import { shelves } from './migrations/0003-shelves';
import type { Db } from './tables';

const MIGRATIONS = {
  '0001-initial': initial,
  '0002-leftovers': leftovers,
  '0003-shelves': shelves,
};

export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
};
