import path from 'node:path';

import type { Config } from '../config';
import type { Database } from './database';
import { openSqlite } from './sqlite';

export const openDatabase = async (config: Config): Promise<Database> => {
  if (!config.DATABASE_URL) {
    return openSqlite(path.join(config.DATA_DIR, 'life-organizer.sqlite'));
  }
  const { openPostgres } = await import('./postgres');
  return openPostgres(config.DATABASE_URL);
};
