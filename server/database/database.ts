import type { Db } from './tables';

/** A connection, with the little that differs between SQLite and PostgreSQL. */
export type Database = {
  db: Db;
  /** False where a transaction already excludes every other writer. */
  locksRows: boolean;
  /** Clears what deleted rows left behind in the database's files. */
  scrub: () => Promise<void>;
  /** Tells of the errors that no query meets, such as an idle connection breaking. */
  onError: (listener: (error: unknown) => void) => void;
};
