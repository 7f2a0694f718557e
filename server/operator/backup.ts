import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/database';
import { migrate } from '../database/migrate';
import { startEpoch } from '../database/settings';
import { openSqlite } from '../database/sqlite';
import { carryOver } from './carryOver';
import { copyTables } from './copyTables';

/** Lends the name of a file in a new folder inside `parent`, and removes the folder after. */
const withScratchFile = async (
  parent: string,
  work: (file: string) => Promise<void>,
): Promise<void> => {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(path.join(parent, '.life-organizer-'));
  try {
    await work(path.join(folder, 'copy.sqlite'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};

/** Writes one moment of the database to a SQLite file, while servers go on writing. The file appears only when whole. */
export const backUp = async ({ db }: Context, file: string): Promise<void> => {
  if (existsSync(file)) {
    throw new Error(`${file} exists already. Name a new file.`);
  }
  await withScratchFile(path.dirname(file), async scratch => {
    const copy = openSqlite(scratch).db;
    try {
      await migrate(copy);
      await db
        .transaction()
        .setAccessMode('read only')
        .setIsolationLevel('repeatable read')
        .execute(source =>
          copy.transaction().execute(target => copyTables(source, target)),
        );
      // Fails on a full disk, where closing would quietly leave the rows in the log.
      await sql`pragma journal_mode = delete`.execute(copy);
    } finally {
      await copy.destroy();
    }
    await rename(scratch, file);
  });
};

const openBackup = async (scratch: string, file: string): Promise<Database> => {
  if (!existsSync(file)) {
    throw new Error(`${file} does not exist.`);
  }
  await copyFile(file, scratch);
  let copy: Database | undefined;
  try {
    copy = openSqlite(scratch);
    await copy.db.selectFrom('records').select('seq').limit(1).execute();
    await migrate(copy.db);
    return copy;
  } catch (error) {
    await copy?.db.destroy();
    throw new Error(
      `${file} is not a backup that this version can read: ${(error as Error).message}`,
    );
  }
};

/** Replaces all data with a backup's, or none of it, and starts a new epoch so that phones notice. */
export const restore = (context: Context, file: string): Promise<void> =>
  withScratchFile(context.config.DATA_DIR, async scratch => {
    const source = await openBackup(scratch, file);
    try {
      await context.db.transaction().execute(async target => {
        await carryOver(target, { ...context, ...source });
        await copyTables(source.db, target);
        await startEpoch(target, context.now());
      });
    } finally {
      await source.db.destroy();
    }
  });
