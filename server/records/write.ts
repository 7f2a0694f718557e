import type { Cost } from '@domain/entities/cost';

import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { PendingWrites, keyOf } from './pendingWrites';
import type { Edit } from './edit';
import { judge, type Verdict } from './judge';
import { type Pair, withPair } from './pair';

export type Written = {
  verdicts: Verdict[];
  /** The records as they are now. */
  batch: PendingWrites;
  /** The stretch of the user's feed that holds only what their device sent. */
  echo: { after: number; upTo: number };
};

const selectBy = (column: 'id' | 'event_id') =>
  prepared((db, ids: string[]) =>
    db.selectFrom('records').selectAll().where(column, 'in', ids),
  );

const SELECT_BY = { id: selectBy('id'), event_id: selectBy('event_id') };

const idsOf = (edits: Edit[], entity: Edit['entity']): string[] =>
  edits.filter(edit => edit.entity === entity).map(edit => edit.id);

const eventIdsOf = (records: (Partial<Cost> | null)[]): string[] => [
  ...new Set(
    records.flatMap(cost =>
      typeof cost?.eventId === 'string' && /^[\w-]{36}$/.test(cost.eventId)
        ? [cost.eventId.toLowerCase()]
        : [],
    ),
  ),
];

/** Reads all that judging needs: the edited records, their costs' events and their events' costs. */
const loadPendingWrites = async (
  pair: Pair,
  edits: Edit[],
): Promise<PendingWrites> => {
  const batch = new PendingWrites(pair);
  const load = async (column: keyof typeof SELECT_BY, ids: string[]) =>
    ids.length === 0
      ? []
      : batch.add((await SELECT_BY[column](pair.db, ids)).rows);

  const stored = await load(
    'id',
    edits.map(edit => edit.id),
  );
  const records = [...stored, ...edits].flatMap(({ entity, record }) =>
    entity === 'costs' ? [record as Partial<Cost> | null] : [],
  );
  await load('id', eventIdsOf(records));
  await load('event_id', idsOf(edits, 'events'));

  const preferenceIds = idsOf(edits, 'preferences');
  if (preferenceIds.length > 0) {
    const accounts = await pair.db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', preferenceIds)
      .execute();
    accounts.forEach(({ id }) => batch.accountIds.add(id));
  }
  return batch;
};

/** The one write path, for REST and sync: judges edits in order, in one transaction. */
export const writeEdits = (
  context: Context,
  userId: string,
  edits: Edit[],
  restoredAt: number | null = null,
): Promise<Written> =>
  withPair(context, userId, async pair => {
    const batch = await loadPendingWrites(pair, edits);
    const moment = { now: context.now(), restoredAt };
    const sent = new Map<string, string>();
    const verdicts = edits.map(edit => {
      sent.set(keyOf(edit.entity, edit.id), JSON.stringify(edit.record));
      return judge(batch, edit, moment);
    });
    const upTo = await batch.save(sent);
    return { verdicts, batch, echo: { after: pair.user.seq, upTo } };
  });
