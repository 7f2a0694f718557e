import {
  distinctPeople,
  payerOf,
  type Person,
  personKey,
  userWith,
} from '../costs/people';
import { sharesOf } from '../costs/shares';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Rate } from '../entities/rate';
import { peopleRows } from '../entities/split';
import { costsByEvent } from '../ledger/links';
import { allRecords, type Ledger } from '../ledger/table';
import { sumBy } from '../lists';
import { convert } from '../money/rates';
import { rateFor } from '../rates/conversion';
import type { Balance } from '../sync/wire';
import { isShared, type Party } from './events';
import { fewestTransfers, type Transfer } from './transfers';

type Standing = Person & { paid: number; owed: number; net: number };

export type Settlement = {
  currency: string;
  total: number;
  /** The owner, the partner, then anyone else that a cost names. */
  people: Standing[];
  /** Who pays whom. Empty when all are even. */
  transfers: Transfer[];
};

/** Everyone whom costs name, in an order and a spelling that are the same on every device. */
const namedBy = (costs: readonly Cost[]): Person[] => {
  const orderOf = (person: Person): string =>
    `${person.userId ? 0 : 1} ${personKey(person)}`;
  const oldestFirst = [...costs].sort((a, b) => (a.id < b.id ? -1 : 1));
  return distinctPeople(
    oldestFirst.flatMap(cost => [payerOf(cost), ...peopleRows(cost.splits)]),
  ).sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
};

/** The guests that an event remembers: those whom its costs name. */
export const guestsOf = (costs: readonly Cost[]): Person[] =>
  namedBy(costs).filter(({ name }) => name);

/** `worthOf` converts each share by itself, so that the balances still add up to nothing. */
const standingsOf = (
  event: Party,
  costs: readonly Cost[],
  worthOf: (amount: number, cost: Cost) => number = amount => amount,
): Standing[] => {
  const users = [event.ownerId, ...event.sharedWith].map(userWith);
  const owners = costs.flatMap(cost =>
    cost.ownerId === event.ownerId ? [] : userWith(cost.ownerId),
  );
  const people = new Map(
    distinctPeople([...users, ...owners, ...namedBy(costs)]).map(person => [
      personKey(person),
      { ...person, paid: 0, owed: 0, net: 0 },
    ]),
  );
  const add = (person: Person, paid: number, owed: number): void => {
    const standing = people.get(personKey(person)) as Standing;
    standing.paid += paid;
    standing.owed += owed;
    standing.net += paid - owed;
  };
  for (const cost of costs) {
    for (const share of sharesOf(cost, event)) {
      const amount = worthOf(share.amount, cost);
      add(payerOf(cost), amount, 0);
      add(share, 0, amount);
    }
  }
  return [...people.values()];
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
    const total = sumBy(people, ({ paid }) => paid);
    return { currency, total, people, transfers: fewestTransfers(people) };
  });

/**
 * The payments that even out all of an event's currencies at once: in `home`, or else in one
 * that it was paid in. Null if only one currency is owed, or a cost has no rate.
 */
export const nettedTransfers = (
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
  return { currency, transfers: fewestTransfers(people) };
};

/** What the app sends along with settling. */
export const balancesOf = (settlements: Settlement[]): Balance[] =>
  settlements.flatMap(({ currency, people }) =>
    people.map(({ userId, name, net }) => ({
      currency,
      userId,
      ...(name && { name }),
      net,
    })),
  );

const fingerprintOf = (balances: Balance[]): string =>
  balances
    .filter(({ net }) => net !== 0)
    .map(
      ({ currency, userId, name = null, net }) =>
        `${currency} ${personKey({ userId, name })} ${net}`,
    )
    .sort()
    .join();

/** Order does not matter, nor do people who are even. */
export const sameBalances = (a: Balance[], b: Balance[]): boolean =>
  fingerprintOf(a) === fingerprintOf(b);

type Debt = Transfer & { currency: string };

/** Who still has to pay whom for an event. */
export const debtsOf = (
  { costs }: Pick<Ledger, 'costs'>,
  event: LifeEvent,
): Debt[] =>
  event.settled
    ? []
    : settlementsOf(event, costsByEvent(costs).get(event.id) ?? []).flatMap(
        ({ currency, transfers }) =>
          transfers.map(transfer => ({ ...transfer, currency })),
      );

/** The shared events that have costs and are not settled. */
export const unsettledEvents = (
  ledger: Pick<Ledger, 'events' | 'costs'>,
): LifeEvent[] =>
  allRecords(ledger.events).filter(
    event =>
      isShared(event) &&
      !event.settled &&
      costsByEvent(ledger.costs).has(event.id),
  );
