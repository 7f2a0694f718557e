import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { hashPassword } from '../accounts/passwords';
import { startSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { createContext } from '../context';
import { openDatabase } from '../database/open';
import { IN_MEMORY, openSqlite } from '../database/sqlite';
import { backUp, restore } from '../operator/backup';
import { callerOf, clientOf, link } from './client';
import { addFaults } from './faults';
import { createStorage, ON_POSTGRES } from './storage';

export { changeOf, deletionOf } from './client';

export const PASSWORD = 'correct horse battery';

const noKeys = async () => {
  throw new Error('Tests fetch no platform keys');
};

/**
 * The real server on a free port, with an empty database: in memory, or PostgreSQL when
 * TEST_DATABASE_URL is set. Options: `env` (settings), `now` (its clock), `onDisk`,
 * `storage` (another server's, to share its database), `platformKeys` and `webRoot`.
 */
export const startServer = async (options = {}) => {
  const storage = options.storage ?? (await createStorage());
  const config = readConfig({ ...storage.env, ...options.env });
  const database =
    ON_POSTGRES || options.onDisk || options.storage
      ? await openDatabase(config)
      : openSqlite(IN_MEMORY);

  let skipped = 0;
  const now = () => (options.now ?? Date.now)() + skipped;
  const context = {
    ...(await createContext(config, database, now)),
    platformKeys: { apple: noKeys, google: noKeys, ...options.platformKeys },
    // A process of its own could not load the TypeScript source.
    readPhoto: async (...args) =>
      (await import('../receipts/ocr')).readWithOcr(...args),
  };
  const logs = [];
  const app = await buildApp(context, {
    webRoot: options.webRoot,
    logStream: { write: line => logs.push(line) },
  });
  const faults = addFaults(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Another device of a user's. */
  const device = async ({ id }) =>
    clientOf(url, await startSession(context, id));

  /** A new, signed-in account whose password is PASSWORD, hashed cheaply. */
  const register = async (fields = {}) =>
    device({
      id: await createUser(context, {
        email: `${randomUUID()}@example.com`,
        passwordHash: await hashPassword(PASSWORD, { N: 16, r: 1, p: 1 }),
        ...fields,
      }),
    });

  return {
    url,
    context,
    storage,
    faults,
    logs,
    now,
    /** Moves the server's clock on. */
    skip: ms => {
      skipped += ms;
    },
    /** Calls without a token. */
    call: callerOf(url),
    register,
    device,
    link,
    /** Returns the file, for `restore`. */
    backup: async () => {
      const file = path.join(storage.env.DATA_DIR, `${randomUUID()}.backup`);
      await backUp(context, file);
      return file;
    },
    restore: file => restore(context, file),
    /** Restores as onto a new machine, which knows nothing of the time since the backup. */
    restoreAfterLoss: async file => {
      await context.db.deleteFrom('users').execute();
      await context.db.deleteFrom('orphan_tokens').execute();
      await restore(context, file);
    },
    /** Two new accounts, linked. */
    partners: async () => {
      const pair = [await register(), await register()];
      await link(...pair);
      return pair;
    },
    close: async () => {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.db.destroy();
      if (!options.storage) {
        await storage.remove();
      }
    },
  };
};
