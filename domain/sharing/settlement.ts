import { countedAmount, sharesOf } from '../costs/shares';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Balance } from '../sync/wire';

/** A null `userId` stands for everyone without an account. */
export type Standing = {
  userId: string | null;
  paid: number;
  owed: number;
  net: number;
};

export type Transfer = {
  from: string | null;
  to: string | null;
  amount: number;
};

export type Settlement = {
  currency: string;
  total: number;
  /** The owner, the partner, then anyone else that a cost names. */
  people: Standing[];
  /** Who pays whom. Empty when all are even. */
  transfers: Transfer[];
};

type Party = Pick<LifeEvent, 'ownerId' | 'sharedWith'>;

const standingsOf = (event: Party, costs: readonly Cost[]): Standing[] => {
  const people = new Map<string | null, Standing>();
  const add = (userId: string | null, paid: number, owed: number): void => {
    const standing = people.get(userId) ?? { userId, paid: 0, owed: 0, net: 0 };
    standing.paid += paid;
    standing.owed += owed;
    standing.net += paid - owed;
    people.set(userId, standing);
  };
  [event.ownerId, ...event.sharedWith].forEach(userId => add(userId, 0, 0));
  for (const cost of costs) {
    add(cost.payerId, countedAmount(cost), 0);
    sharesOf(cost, event).forEach(share => add(share.userId, 0, share.amount));
  }
  return [...people.values()];
};

const transfersOf = (people: Standing[]): Transfer[] => {
  const open = people.map(({ userId, net }) => ({ userId, net }));
  const transfers: Transfer[] = [];
  for (const debtor of open) {
    for (const creditor of open) {
      const amount = Math.min(-debtor.net, creditor.net);
      if (amount > 0) {
        debtor.net += amount;
        creditor.net -= amount;
        transfers.push({ from: debtor.userId, to: creditor.userId, amount });
      }
    }
  }
  return transfers;
};

/** One settlement for each currency of an event's costs, in alphabetical order. */
export const settlementsOf = (
  event: Party,
  costs: readonly Cost[],
): Settlement[] =>
  [...new Set(costs.map(cost => cost.currency))].sort().map(currency => {
    const people = standingsOf(
      event,
      costs.filter(cost => cost.currency === currency),
    );
    const total = people.reduce((sum, { paid }) => sum + paid, 0);
    return { currency, total, people, transfers: transfersOf(people) };
  });

/** What the app sends along with settling. */
export const balancesOf = (settlements: Settlement[]): Balance[] =>
  settlements.flatMap(({ currency, people }) =>
    people.map(({ userId, net }) => ({ currency, userId, net })),
  );

const fingerprintOf = (balances: Balance[]): string =>
  balances
    .filter(({ net }) => net !== 0)
    .map(({ currency, userId, net }) => `${currency} ${userId} ${net}`)
    .sort()
    .join();

/** Order does not matter, nor do people who are even. */
export const sameBalances = (a: Balance[], b: Balance[]): boolean =>
  fingerprintOf(a) === fingerprintOf(b);
