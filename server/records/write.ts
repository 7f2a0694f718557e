import { link } from '@domain/entities/fields';

import type { Context } from '../context';
import { PendingWrites } from './pendingWrites';
import type { Edit } from './edit';
import { judge, type Verdict } from './judge';
import { eventIdsIn, movedToCopies } from './lateEdits';
import { type Pair, withPair } from './pair';
import { roomOf } from './quota';

export type Written = {
  verdicts: Verdict[];
  /** The records as they are now. */
  pending: PendingWrites;
  /** The stretch of the user's feed that holds only what their device sent. */
  echo: { after: number; upTo: number };
};

const idsOf = (edits: Edit[], entity: Edit['entity']): string[] =>
  edits.filter(edit => edit.entity === entity).map(edit => edit.id);

/**
 * Reads all that judging needs: the edited records, the events that they link to, their
 * events' costs and their repeating costs. Returns the edits as they are to be judged.
 */
const loadPendingWrites = async (
  pair: Pair,
  sent: Edit[],
): Promise<{ pending: PendingWrites; edits: Edit[] }> => {
  const pending = new PendingWrites(pair);
  const stored = await pending.load(
    'id',
    sent.map(edit => edit.id),
  );
  const sentEventIds = eventIdsIn(sent);
  const eventIds = new Set([...eventIdsIn(stored), ...sentEventIds]);
  await pending.load(
    'id',
    [...eventIds].filter(id => !pending.event(id)),
  );
  const edits = await movedToCopies(pending, sent, sentEventIds);
  await pending.load('event_id', idsOf(edits, 'events'));
  const repeatingIds = new Set(edits.map(edit => edit.record?.repeatingId));
  await pending.load(
    'id',
    [...repeatingIds].flatMap(id => link.safeParse(id).data ?? []),
  );

  const preferenceIds = idsOf(edits, 'preferences');
  if (preferenceIds.length > 0) {
    const accounts = await pair.db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', preferenceIds)
      .execute();
    accounts.forEach(({ id }) => pending.accountIds.add(id));
  }
  return { pending, edits };
};

/** The one write path, for REST and sync: judges edits in order, in one transaction. */
export const writeEdits = (
  context: Context,
  userId: string,
  edits: Edit[],
  restoredAt: number | null = null,
): Promise<Written> =>
  withPair(context, userId, async pair => {
    const { pending, edits: judged } = await loadPendingWrites(pair, edits);
    const takeRoom = roomOf(pair.user, context.config);
    const moment = { now: context.now(), restoredAt, takeRoom };
    const verdicts = judged.map(edit => judge(pending, edit, moment));
    const upTo = await pending.save(edits);
    return { verdicts, pending, echo: { after: pair.user.seq, upTo } };
  });
