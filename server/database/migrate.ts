import { Migrator } from 'kysely';

import { initial } from './migrations/0001-initial';
import type { Db } from './tables';

const MIGRATIONS = { '0001-initial': initial };

export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
};
