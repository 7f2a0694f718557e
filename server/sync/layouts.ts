import { type RawBuilder, sql } from 'kysely';

import { SYNC_LINES, type SyncAnswer } from '@domain/sync/wire';

/** How a sync answer is written. */
export type Layout = {
  mediaType: string;
  /** Joins a feed's rows into one text. */
  part: RawBuilder<string | null>;
  /** Adds a page to an answer. It was read later than the answer's own `changes`, so it counts after them. */
  join(answer: SyncAnswer, parts: string[]): string[];
};

const AS_JSON: Layout = {
  mediaType: 'application/json',
  part: sql`string_agg(concat(
    '{"entity":"', entity, '","id":"', id, '","updatedAt":"', updated_at,
    '","record":', coalesce(body, 'null'), '}'
  ), ',')`,
  join: ({ changes, ...rest }, parts) => [
    JSON.stringify({ ...rest, changes }).slice(0, -2),
    ...parts.map((part, at) => (at + changes.length > 0 ? `,${part}` : part)),
    ']}',
  ],
};

const AS_LINES: Layout = {
  mediaType: SYNC_LINES,
  part: sql`string_agg(
    concat(entity, '\t', id, '\t', shelf, '\t', body, '\n'), ''
  )`,
  join: (answer, parts) => [...parts, JSON.stringify(answer)],
};

export const layoutFor = (accept: string | undefined): Layout =>
  accept === SYNC_LINES ? AS_LINES : AS_JSON;
