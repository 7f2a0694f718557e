import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  sql,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LruMap } from 'toad-cache';

import { checkpointWhenIdle } from './checkpoints';
import type { Database } from './database';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';

const CACHED_STATEMENTS = 100;

/** A writing transaction takes the lock at once, so that it waits for a command in another process. */
class EagerDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const mode = settings?.accessMode === 'read only' ? '' : ' immediate';
    await connection.executeQuery(CompiledQuery.raw(`begin${mode}`));
  }
}

/** SQLite can roll back a change of tables, so a kill during a migration leaves none half done. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const reusingStatements = (file: Sqlite.Database): SqliteDatabase => {
  const statements = new LruMap<Sqlite.Statement>(CACHED_STATEMENTS);
  return {
    close: () => file.close(),
    prepare: text => {
      // A full disk rolls back by itself, and a second rollback would hide that error.
      if (text === 'rollback' && !file.inTransaction) {
        return file.prepare('select 1');
      }
      let statement = statements.get(text);
      if (!statement) {
        statement = file.prepare(text);
        statements.set(text, statement);
      }
      return statement;
    },
  };
};

export const openSqlite = (filename: string): Database => {
  if (filename !== IN_MEMORY) {
    mkdirSync(path.dirname(filename), { recursive: true, mode: 0o700 });
    closeSync(openSync(filename, 'a', 0o600));
  }
  const file = new Sqlite(filename, { timeout: 20_000 });
  // An edit rewrites whole pages, so half the usual size logs fewer bytes. An older file keeps its size.
  file.pragma('page_size = 2048');
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('secure_delete = ON');
  file.pragma('foreign_keys = ON');
  file.pragma('temp_store = MEMORY');
  file.pragma('cache_size = -8000');
  file.pragma('wal_autocheckpoint = 8000');

  let report: ((error: unknown) => void) | undefined;
  checkpointWhenIdle(file, error => report?.(error));

  const settings = { database: reusingStatements(file) };
  const dialect = new SqliteDialect(settings);
  dialect.createDriver = (): Driver => new EagerDriver(settings);
  dialect.createAdapter = (): SqliteAdapter => new AtomicAdapter();
  const db = new Kysely<Tables>({ dialect });

  return {
    db,
    locksRows: false,
    onError: listener => {
      report = listener;
    },
    scrub: async () => {
      // A vacuum copies the whole database, which may not fit in memory.
      await sql`pragma temp_store = FILE`.execute(db);
      await sql`vacuum`.execute(db);
      await sql`pragma temp_store = MEMORY`.execute(db);
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    },
  };
};
