import { sharesOf } from '../costs/shares';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Rate } from '../entities/rate';
import { convert } from '../money/rates';
import { rateFor } from '../rates/conversion';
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

/** `worthOf` converts each share by itself, so that the balances still add up to nothing. */
const standingsOf = (
  event: Party,
  costs: readonly Cost[],
  worthOf: (amount: number, cost: Cost) => number = amount => amount,
): Standing[] => {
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
    for (const share of sharesOf(cost, event)) {
      const amount = worthOf(share.amount, cost);
      add(cost.payerId, amount, 0);
      add(share.userId, 0, amount);
    }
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

/**
 * The payments that even out all of an event's currencies at once: in `home`, or else in one
 * that it was paid in. Null if only one currency is owed, or a cost has no rate.
 */
export const nettedPayments = (
  event: Party & Pick<LifeEvent, 'rates'>,
  costs: readonly Cost[],
  home: string,
  own: readonly Rate[],
): Pick<Settlement, 'currency' | 'transfers'> | null => {
  const owed = settlementsOf(event, costs)
    .filter(({ transfers }) => transfers.length > 0)
    .map(({ currency }) => currency);
  const open = costs.filter(cost => owed.includes(cost.currency));
  const currency = [home, ...owed].find(to =>
    open.every(
      cost => cost.currency === to || rateFor(cost, to, event.rates, own),
    ),
  );
  if (owed.length < 2 || !currency) {
    return null;
  }
  const people = standingsOf(event, open, (amount, cost) => {
    const rate = rateFor(cost, currency, event.rates, own);
    return rate ? convert({ amount, currency: cost.currency }, rate) : amount;
  });
  return { currency, transfers: transfersOf(people) };
};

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
