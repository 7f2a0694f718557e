import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { basisPoints, shareOut } from '../money/shareOut';

/** What one person owes of a cost. A null `userId` is someone without an account. */
export type Share = { userId: string | null; amount: number };

type Signed = { amount: number; refund?: boolean };
type Shared = Signed & Pick<Cost, 'ownerId' | 'splits'>;
type Party = Pick<LifeEvent, 'ownerId' | 'sharedWith'>;

/** What a cost counts for in its own currency. Totals, shares and settlement all start here. */
export const countedAmount = (cost: Signed): number =>
  cost.refund ? -cost.amount : cost.amount;

/** By percent rows; else equally on a shared event, its owner first; else all the cost's owner's. */
export const sharesOf = (cost: Shared, event: Party | undefined): Share[] => {
  const rows = cost.splits.filter(row => row.mode === 'percent');
  let people: (string | null)[] = [cost.ownerId];
  if (rows.length > 0) {
    people = rows.map(row => row.userId);
  } else if (event?.sharedWith.length) {
    people = [event.ownerId, ...event.sharedWith];
  }
  const weights = people.map((_, index) =>
    rows.length > 0 ? basisPoints(rows[index].percent ?? 0) : 1,
  );
  return shareOut(countedAmount(cost), weights).map((amount, index) => ({
    userId: people[index],
    amount,
  }));
};

/** "My share" of a cost. */
export const owedBy = (
  userId: string,
  cost: Shared,
  event: Party | undefined,
): number => {
  if (cost.splits.length === 0 && !event) {
    return cost.ownerId === userId ? countedAmount(cost) : 0;
  }
  return sharesOf(cost, event).reduce(
    (sum, share) => (share.userId === userId ? sum + share.amount : sum),
    0,
  );
};
