import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import type { Tables } from './tables';

export const openPostgres = (connectionString: string): Database => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 20_000,
  });
  // A broken connection fails its query and leaves the pool; unheard, it would end the process.
  let report: ((error: unknown) => void) | undefined;
  pool.on('error', error => report?.(error));
  pool.on('connect', client => client.on('error', error => report?.(error)));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    locksRows: true,
    onError: listener => {
      report = listener;
    },
    scrub: async () => {
      await sql`vacuum users, records, media`.execute(db);
    },
  };
};
