import type { LifeEvent } from '@domain/entities/event';

import { PendingWrites } from '../records/pendingWrites';
import type { Pair } from '../records/pair';

const setPartner = async (
  { db }: Pair,
  userId: string,
  partnerId: string | null,
  linkedAt: number | null = null,
): Promise<void> => {
  await db
    .updateTable('users')
    .set({ partner_id: partnerId, linked_at: linkedAt })
    .where('id', '=', userId)
    .execute();
};

/** Makes partners of two locked accounts, and gives each the other's wishes. */
export const link = async (
  pair: Pair,
  partnerId: string,
  now: number,
): Promise<void> => {
  const { db, user } = pair;
  await setPartner(pair, user.id, partnerId, now);
  await setPartner(pair, partnerId, user.id, now);
  const wishes = await db
    .selectFrom('records')
    .selectAll()
    .where('owner_id', 'in', [user.id, partnerId])
    .where('entity', '=', 'wishes')
    .execute();
  const batch = new PendingWrites(pair);
  batch.add(wishes).forEach(wish => batch.put(wish));
  await batch.save();
};

/** Unshares every event, and takes each person's records away from the other. */
export const unlink = async (pair: Pair): Promise<void> => {
  const { db, user, partner } = pair;
  if (!partner) {
    return;
  }
  await setPartner(pair, user.id, null);
  await setPartner(pair, partner.id, null);
  const shared = await db
    .selectFrom('records')
    .selectAll()
    .where('guest_id', 'in', [user.id, partner.id])
    .execute();
  const batch = new PendingWrites(pair, { isUnlinking: true });
  for (const stored of batch.add(shared)) {
    batch.put(
      stored.entity === 'events'
        ? {
            ...stored,
            record: { ...(stored.record as LifeEvent), sharedWith: [] },
          }
        : stored,
    );
  }
  await batch.save();
};
