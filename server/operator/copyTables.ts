import { type Kysely, sql } from 'kysely';

import type { Db, Tables } from '../database/tables';

type Plan = { key: string[]; rowsAtOnce?: number };

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** The signing secret, the epoch and the limits' counters stay with their server. A loose image's time starts again. */
type LeftOut = 'settings' | 'counters' | 'loose_media';

/** Parents come first. */
const COPIED: Record<Exclude<keyof Tables, LeftOut>, Plan> = {
  users: { key: ['id'] },
  identities: { key: ['platform', 'subject'] },
  sessions: { key: ['id'] },
  orphan_tokens: { key: ['token_hash'] },
  invites: { key: ['code'] },
  records: { key: ['id', 'entity'] },
  withdrawals: { key: ['id', 'entity', 'user_id'] },
  media: { key: ['path'], rowsAtOnce: 4 },
  catalogue: { key: ['code'] },
};

const copyTable = async (
  source: AnyDb,
  target: AnyDb,
  table: string,
  { key, rowsAtOnce = 500 }: Plan,
): Promise<void> => {
  const columns = sql.join(key.map(column => sql.ref(column)));
  let after: unknown[] = key.map(() => '');
  for (;;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .where(sql<boolean>`(${columns}) > (${sql.join(after)})`)
      .orderBy(columns)
      .limit(rowsAtOnce)
      .execute();
    if (rows.length === 0) {
      return;
    }
    await target.insertInto(table).values(rows).execute();
    after = key.map(column => rows[rows.length - 1][column]);
  }
};

/** Replaces all the data of one database with another's, of either kind, a page at a time. */
export const copyTables = async (source: Db, target: Db): Promise<void> => {
  const [from, to] = [source, target] as unknown as AnyDb[];
  for (const table of Object.keys(COPIED).reverse()) {
    await to.deleteFrom(table).execute();
  }
  for (const [table, plan] of Object.entries(COPIED)) {
    await copyTable(from, to, table, plan);
  }
};
