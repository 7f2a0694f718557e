import type { RawBuilder } from 'kysely';

import type { Db } from './tables';

/** A connection, with the little that differs between SQLite and PostgreSQL. */
export type Database = {
  db: Db;
  /** False where a transaction already excludes every other writer. */
  locksRows: boolean;
  /** Selects a text as its UTF-8 bytes. */
  asBytes: (text: RawBuilder<unknown>) => RawBuilder<unknown>;
  /** Clears what deleted rows left behind in the database's files. */
  scrub: () => Promise<void>;
};
