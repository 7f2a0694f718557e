import { prepared } from '../database/prepared';
import type { Db, RecordRow } from '../database/tables';
import { Refusal } from '../http/errors';
import type { Pair } from './pair';

export type Delivery = {
  row: RecordRow;
  formerGuestId: string | null;
  /** The writing device already holds exactly this. */
  isKnown: boolean;
  /** How much more of its owner's quota the row takes than before. */
  growth: number;
};

const ROWS_PER_STATEMENT = 100;

const REWRITTEN = [
  'guest_id',
  'seq',
  'updated_at',
  'event_id',
  'image_key',
  'shelf',
  'history',
  'body',
] as const;

const COLUMNS = ['entity', 'id', 'owner_id', ...REWRITTEN] as const;

/** Takes the rows' cells in one list, in the order of `COLUMNS`. */
const upsertCells = prepared((db, cells: unknown[]) =>
  db
    .insertInto('records')
    .values(
      Array.from({ length: cells.length / COLUMNS.length }, (_, row) =>
        Object.fromEntries(
          COLUMNS.map((name, at) => [name, cells[row * COLUMNS.length + at]]),
        ),
      ) as RecordRow[],
    )
    .onConflict(conflict =>
      conflict
        .columns(['id', 'entity'])
        .doUpdateSet(eb =>
          Object.fromEntries(
            REWRITTEN.map(column => [column, eb.ref(`excluded.${column}`)]),
          ),
        )
        .whereRef('records.owner_id', '=', 'excluded.owner_id'),
    ),
);

const upsert = async (db: Db, rows: RecordRow[]): Promise<void> => {
  const cells: unknown[] = [];
  rows.forEach(row => COLUMNS.forEach(column => cells.push(row[column])));
  const { numAffectedRows } = await upsertCells(db, cells);
  if (Number(numAffectedRows) < rows.length) {
    throw new Refusal(409, 'conflict', 'Another account just took this id');
  }
};

const advanceAccount = prepared(
  (db, [userId, seq, growth]: [string, number, number]) =>
    db
      .updateTable('users')
      .set(eb => ({ seq, record_bytes: eb('record_bytes', '+', growth) }))
      .where('id', '=', userId),
);

/** A record is in a partner's feed either as itself or as a withdrawal, never both. */
const updateWithdrawals = async (
  db: Db,
  deliveries: Delivery[],
): Promise<void> => {
  const moved = deliveries.filter(
    ({ row, formerGuestId }) => row.guest_id !== formerGuestId,
  );
  if (moved.length === 0) {
    return;
  }
  await db
    .deleteFrom('withdrawals')
    .where(eb =>
      eb.or(
        moved.map(({ row: { id, entity, guest_id }, formerGuestId }) =>
          eb.and({
            id,
            entity,
            user_id: (guest_id ?? formerGuestId) as string,
          }),
        ),
      ),
    )
    .execute();
  const withdrawals = moved.flatMap(
    ({ row: { id, entity, seq, updated_at }, formerGuestId }) =>
      formerGuestId
        ? [{ user_id: formerGuestId, id, entity, seq, updated_at }]
        : [],
  );
  if (withdrawals.length > 0) {
    await db.insertInto('withdrawals').values(withdrawals).execute();
  }
};

/**
 * Stores rows at the next positions of the feeds that they reach. Those that the writing
 * device holds come first, and the position of the last of them is returned.
 */
export const saveRows = async (
  { db, user, partner }: Pair,
  deliveries: Delivery[],
): Promise<number> => {
  if (deliveries.length === 0) {
    return user.seq;
  }
  const reachesBoth = deliveries.some(
    ({ row, formerGuestId }) =>
      row.owner_id !== user.id || row.guest_id || formerGuestId,
  );
  const readers = partner && reachesBoth ? [user, partner] : [user];
  const start = Math.max(...readers.map(({ seq }) => seq));
  const known = deliveries.filter(({ isKnown }) => isKnown);
  const ordered = known.concat(deliveries.filter(({ isKnown }) => !isKnown));
  ordered.forEach(({ row }, index) => {
    row.seq = start + index + 1;
  });

  for (let from = 0; from < ordered.length; from += ROWS_PER_STATEMENT) {
    const chunk = ordered.slice(from, from + ROWS_PER_STATEMENT);
    await upsert(
      db,
      chunk.map(({ row }) => row),
    );
    await updateWithdrawals(db, chunk);
  }
  for (const { id } of readers) {
    const growth = deliveries.reduce(
      (sum, each) => (each.row.owner_id === id ? sum + each.growth : sum),
      0,
    );
    await advanceAccount(db, [id, start + ordered.length, growth]);
  }
  return start + known.length;
};
