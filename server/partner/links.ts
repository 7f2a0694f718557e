import type { Pair } from '../records/pair';
import { PendingWrites } from '../records/pendingWrites';

export const setPartner = async (
  { db }: Pair,
  userId: string,
  partnerId: string | null,
  now: number,
): Promise<void> => {
  await db
    .updateTable('users')
    .set({ partner_id: partnerId, linked_at: now })
    .where('id', '=', userId)
    .execute();
};

/** Makes partners of two locked accounts, and gives each the other's wishes. */
export const linkPartners = async (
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
  const pending = new PendingWrites(pair);
  pending.add(wishes).forEach(wish => pending.put(wish));
  await pending.save();
};
