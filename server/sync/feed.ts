import { remember } from '@domain/remember';
import { type RawBuilder, sql } from 'kysely';

import { prepared } from '../database/prepared';
import type { Db } from '../database/tables';
import type { Layout } from './layouts';

/** A page covers this many positions of a feed at most, and fills this many bytes. */
const PAGE_SPAN = 2_000;
const PAGE_BYTES = 2 ** 20;
/** It is read in parts, since V8 frees a small text soon and lets large ones pile up. */
const PART_SPAN = 250;

export type Stretch = [userId: string, after: number, upTo: number];

type FeedPage = {
  /** Runs of changes, in the layout asked for. */
  parts: string[];
  /** The position that the page reaches. */
  upTo: number;
};

/** A user's own records, those that their partner lets them see, and those taken away again. */
const feedOf = ([userId, after, upTo]: Stretch): RawBuilder<unknown> => {
  const within = sql`${userId} and seq > ${after} and seq <= ${upTo}`;
  return sql`(
    select entity, id, updated_at, shelf, body from records where owner_id = ${within}
    union all
    select entity, id, updated_at, shelf, body from records where guest_id = ${within}
    union all
    select entity, id, updated_at, null, null from withdrawals where user_id = ${within}
  )`;
};

/** The database joins the stored JSON, so no record is parsed on its way out. */
const selectPart = remember((layout: Layout) =>
  prepared((db, stretch: Stretch) =>
    db.selectFrom(feedOf(stretch).as('feed')).select(layout.part.as('text')),
  ),
);

/** A page is small enough for a slow connection, and covers one position at least. */
export const readPage = async (
  db: Db,
  layout: Layout,
  [userId, after, head]: Stretch,
): Promise<FeedPage> => {
  const end = Math.min(head, after + PAGE_SPAN);
  const page: FeedPage = { parts: [], upTo: after };
  let room = PAGE_BYTES;
  let span = PART_SPAN;
  while (page.upTo < end) {
    const upTo = Math.min(end, page.upTo + span);
    const { rows } = await selectPart(layout)(db, [userId, page.upTo, upTo]);
    const [{ text }] = rows;
    const bytes = Buffer.byteLength(text ?? '');
    if (bytes <= room || (page.parts.length === 0 && span === 1)) {
      page.parts.push(...(text ? [text] : []));
      page.upTo = upTo;
      room -= bytes;
    } else if (page.parts.length > 0) {
      break;
    } else {
      span = Math.ceil(span / 4);
    }
  }
  return page;
};
