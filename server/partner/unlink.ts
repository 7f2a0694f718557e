import type { AnyRecord, Entity, RecordOf } from '@domain/entities';
import { newId } from '@domain/ids';
import {
  copyIdOf,
  DELETED_PARTNER,
  recordsAfterUnlinking,
  withEventLinks,
} from '@domain/sharing/unlinking';

import type { Context } from '../context';
import type { Db } from '../database/tables';
import { type Pair, withPair } from '../records/pair';
import { PendingWrites } from '../records/pendingWrites';
import type { Stored } from '../records/stored';
import { setPartner } from './links';

const IDS_PER_STATEMENT = 1_000;

const recordsOf = <E extends Entity>(all: Stored[], of: E): RecordOf<E>[] =>
  all.flatMap(({ entity, record }) =>
    entity === of && record ? [record as RecordOf<E>] : [],
  );

/** The id of the user's copy of each of these records. One that another account holds is passed over. */
const copyIdsOf = async (
  db: Db,
  userId: string,
  originals: Stored[],
): Promise<Map<string, string>> => {
  const ids = originals.map(({ id }) => copyIdOf(userId, id));
  const taken = new Set<string>();
  for (let from = 0; from < ids.length; from += IDS_PER_STATEMENT) {
    const rows = await db
      .selectFrom('records')
      .select('id')
      .where('id', 'in', ids.slice(from, from + IDS_PER_STATEMENT))
      .where('owner_id', '!=', userId)
      .execute();
    rows.forEach(({ id }) => taken.add(id));
  }
  return new Map(
    originals.map(({ id }, at) => [id, taken.has(ids[at]) ? newId() : ids[at]]),
  );
};

/** Gives one person their own past, and points their tasks, goals and other records at it. */
const giveOwnPast = async (
  db: Db,
  pending: PendingWrites,
  userId: string,
  shared: Stored[],
): Promise<void> => {
  const copyIds = await copyIdsOf(
    db,
    userId,
    shared.filter(({ ownerId }) => ownerId !== userId),
  );
  const idOf = (id: string): string => copyIds.get(id) ?? id;
  const { events, costs } = recordsAfterUnlinking(
    userId,
    { events: recordsOf(shared, 'events'), costs: recordsOf(shared, 'costs') },
    idOf,
  );
  const kept = new Map<string, AnyRecord>();
  events.forEach(event => kept.set(`events ${event.id}`, event));
  costs.forEach(cost => kept.set(`costs ${cost.id}`, cost));
  for (const stored of shared) {
    const id = idOf(stored.id);
    const record = kept.get(`${stored.entity} ${id}`);
    if (record) {
      pending.put({ ...stored, id, ownerId: userId, record });
    }
  }

  const others = await db
    .selectFrom('records')
    .selectAll()
    .where('owner_id', '=', userId)
    .where('entity', 'not in', ['events', 'costs'])
    .where(eb =>
      eb.or([
        eb('body', 'like', '%"eventId":"%'),
        eb('body', 'like', '%"type":"event"%'),
      ]),
    )
    .execute();
  pending.add(others);
  for (const { entity, id } of others) {
    const stored = pending.find(entity, id) as Stored;
    pending.put({ ...stored, record: withEventLinks(stored.record, idOf) });
  }
};

/** Takes each person's records away from the other, and leaves each their own past. */
export const unlink = async (pair: Pair, now: number): Promise<void> => {
  const { db, user, partner } = pair;
  if (!partner) {
    return;
  }
  await setPartner(pair, user.id, null, now);
  await setPartner(pair, partner.id, null, now);
  const pending = new PendingWrites(pair, { isUnlinking: true });
  const shared = pending.add(
    await db
      .selectFrom('records')
      .selectAll()
      .where('guest_id', 'in', [user.id, partner.id])
      .execute(),
  );
  shared.forEach(stored => pending.put(stored));
  await giveOwnPast(db, pending, user.id, shared);
  await giveOwnPast(db, pending, partner.id, shared);
  await pending.save();
};

/** A restore can bring back a link that has ended: one that began before the user's link last changed. */
export const unlinkAgain = (
  context: Context,
  userId: string,
  changedAt: number,
): Promise<void> =>
  withPair(context, userId, async pair => {
    if ((pair.user.linked_at ?? 0) < changedAt) {
      await unlink(pair, context.now());
    }
  });

/** Takes a deleted account's id out of what its former partners keep. */
export const forgetPartner = async (
  context: Context,
  deletedId: string,
): Promise<void> => {
  const naming = (db: Db) =>
    db
      .selectFrom('records')
      .where(eb =>
        eb.or([
          eb('body', 'like', `%${deletedId}%`),
          eb('history', 'like', `%${deletedId}%`),
        ]),
      );
  const owners = await naming(context.db)
    .select('owner_id')
    .distinct()
    .execute();
  for (const { owner_id: ownerId } of owners) {
    await withPair(context, ownerId, async pair => {
      const rows = await naming(pair.db)
        .selectAll()
        .where('owner_id', '=', ownerId)
        .execute();
      const pending = new PendingWrites(pair);
      const eventIds = rows.flatMap(row => row.event_id ?? []);
      const stored = pending.add(rows);
      // Who sees a cost, and its lock, follow from its event.
      await pending.load('id', [...new Set(eventIds)]);
      for (const { record, history, ...address } of stored) {
        const text = JSON.stringify({ record, history });
        pending.put({
          ...address,
          ...JSON.parse(text.replaceAll(deletedId, DELETED_PARTNER)),
        });
      }
      await pending.save();
    });
  }
};
