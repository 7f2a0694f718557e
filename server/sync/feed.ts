import { type RawBuilder, sql } from 'kysely';

import { LIMITS } from '@domain/limits';

import type { Database } from '../database/database';
import type { Db } from '../database/tables';

/** A page covers this many positions of a feed at most. */
const PAGE_SPAN = 4_000;
/** So few records are sent whatever their size. */
const SMALL_SPAN = 20;

type Page = {
  /** Changes as JSON, joined by commas. Null when there are none. */
  json: Buffer | null;
  /** The position that the page reaches. */
  upTo: number;
};

/** A user's own records, those that their partner lets them see, and those taken away again. */
const feedOf = (
  userId: string,
  after: number,
  upTo: number,
): RawBuilder<unknown> => {
  const within = sql`${userId} and seq > ${after} and seq <= ${upTo}`;
  return sql`(
    select entity, id, updated_at, body from records where owner_id = ${within}
    union all
    select entity, id, updated_at, body from records where guest_id = ${within}
    union all
    select entity, id, updated_at, null from withdrawals where user_id = ${within}
  ) as feed`;
};

/** The furthest position, up to `upTo`, whose page is small enough for a slow connection. */
const fittingEnd = async (
  db: Db,
  userId: string,
  after: number,
  upTo: number,
): Promise<number> => {
  const span = upTo - after;
  if (span <= SMALL_SPAN) {
    return upTo;
  }
  const { rows } = await sql<{ bytes: number | null }>`
    select sum(octet_length(body)) as bytes from ${feedOf(userId, after, upTo)}
  `.execute(db);
  return (rows[0].bytes ?? 0) <= LIMITS.syncBytes
    ? upTo
    : fittingEnd(db, userId, after, after + Math.ceil(span / 2));
};

/** The database joins the stored JSON, so no record is parsed or even decoded on its way out. */
export const readPage = async (
  { db, asBytes }: Database,
  userId: string,
  after: number,
  head: number,
): Promise<Page> => {
  if (after >= head) {
    return { json: null, upTo: after };
  }
  const end = Math.min(head, after + PAGE_SPAN);
  const upTo = await fittingEnd(db, userId, after, end);
  const changes = sql`string_agg(concat(
    '{"entity":"', entity, '","id":"', id, '","updatedAt":"', updated_at,
    '","record":', coalesce(body, 'null'), '}'
  ), ',')`;
  const { rows } = await sql<Pick<Page, 'json'>>`
    select ${asBytes(changes)} as json from ${feedOf(userId, after, upTo)}
  `.execute(db);
  return { json: rows[0].json, upTo };
};
