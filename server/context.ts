import { webcrypto } from 'node:crypto';

import { type PlatformKeys, publishedKeys } from './accounts/platformKeys';
import { type Config, readConfig } from './config';
import type { Database } from './database/database';
import { migrate } from './database/migrate';
import { openDatabase } from './database/open';
import { ensureSettings, readSecret } from './database/settings';
import { readApart, type ReadPhoto } from './receipts/readApart';

/** What every route and command works with. */
export type Context = Database & {
  config: Config;
  /** Milliseconds since 1970. */
  now: () => number;
  signingKey: webcrypto.CryptoKey;
  platformKeys: PlatformKeys;
  readPhoto: ReadPhoto;
};

export const createContext = async (
  config: Config,
  database: Database,
  now: () => number = Date.now,
): Promise<Context> => {
  await migrate(database.db);
  await ensureSettings(database.db);
  const signingKey = await webcrypto.subtle.importKey(
    'raw',
    await readSecret(database.db),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    ...database,
    config,
    now,
    signingKey,
    platformKeys: publishedKeys(),
    readPhoto: readApart,
  };
};

/** Runs a command on the database that the environment names, and closes it after. */
export const withContext = async (
  work: (context: Context) => Promise<void>,
): Promise<void> => {
  const config = readConfig(process.env);
  const blameSetting = (error: NodeJS.ErrnoException): never => {
    const setting = config.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`${setting}: ${error.message || error.code}`);
  };
  const database = await openDatabase(config).catch(blameSetting);
  try {
    await work(await createContext(config, database).catch(blameSetting));
  } finally {
    await database.db.destroy();
  }
};
