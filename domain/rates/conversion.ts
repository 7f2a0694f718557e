import { remember } from '../remember';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Exchange, Rate } from '../entities/rate';
import { allRecords, type Ledger } from '../ledger/table';
import { isBetween } from '../money/rates';

/** What of a cost decides its rate. */
export type Convertible = Pick<Cost, 'currency' | 'date' | 'rate'>;

const orderOf = ({ date, updatedAt, id }: Rate): string =>
  `${date} ${updatedAt} ${id}`;

/** Oldest first. Of two on one day, the one saved last holds. */
export const inDateOrder = (rates: readonly Rate[]): Rate[] =>
  [...rates].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));

/** The user's own rates, oldest first. */
export const ownRates = remember((table: Ledger['rates']): readonly Rate[] =>
  inDateOrder(allRecords(table)),
);

/** An event's rates count for its owner alone, so that nobody else can change what a user has spent. */
export const eventRatesFor = (
  userId: string,
  event: LifeEvent | undefined,
): readonly Exchange[] => (event?.ownerId === userId ? event.rates : []);

/**
 * The rate that converts a cost into `currency`: the one corrected on it, else its event's, else
 * the latest of `own` on or before its date, else the earliest of them.
 */
export const rateFor = (
  cost: Convertible,
  currency: string,
  eventRates: readonly Exchange[],
  own: readonly Rate[],
): Exchange | Rate | undefined => {
  if (cost.currency === currency) {
    return undefined;
  }
  const serves = (rate: Exchange): boolean =>
    isBetween(rate, cost.currency, currency);
  if (cost.rate && serves(cost.rate)) {
    return cost.rate;
  }
  const dated = own.filter(serves);
  return (
    eventRates.find(serves) ??
    dated.filter(({ date }) => date <= cost.date).pop() ??
    dated[0]
  );
};
