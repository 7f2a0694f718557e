import type { Cost } from '../entities/cost';
import { NO_SPLIT, peopleRows, type Split } from '../entities/split';
import { basisPoints, shareOut } from '../money/shareOut';
import type { Party } from '../sharing/events';
import { type Person, userWith } from './people';

/** What one person owes of a cost. */
export type Share = Person & { amount: number };

type Signed = { amount: number; refund?: boolean };
type Shared = Signed & Pick<Cost, 'ownerId' | 'splits'>;

/** What a cost counts for in its own currency. Totals, shares and settlement all start here. */
export const countedAmount = (cost: Signed): number =>
  cost.refund ? -cost.amount : cost.amount;

const weightOf = ({ mode, percent, amount }: Split): number => {
  if (mode === 'percent') {
    return basisPoints(percent ?? 0);
  }
  return mode === 'exact' ? (amount ?? 0) : 1;
};

/** By its rows; else equally on a shared event, its owner first; else all the cost's owner's. */
export const sharesOf = (cost: Shared, event: Party | undefined): Share[] => {
  const rows = peopleRows(cost.splits);
  const users = event?.sharedWith.length
    ? [event.ownerId, ...event.sharedWith]
    : [cost.ownerId];
  const people = rows.length > 0 ? rows : users.map(userWith);
  const weights = rows.length > 0 ? rows.map(weightOf) : users.map(() => 1);
  return shareOut(countedAmount(cost), weights).map((amount, index) => ({
    userId: people[index].userId,
    name: people[index].name,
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

export const percentRow = (percent: number, userId: string | null): Split => ({
  ...NO_SPLIT,
  mode: 'percent',
  userId,
  percent,
});
