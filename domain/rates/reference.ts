import table from '@fawazahmed0/currency-api/v1/currencies/usd.min.json';

import { type Day, dayOf } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Exchange } from '../entities/rate';
import { LIMITS } from '../limits';
import { isBetween } from '../money/rates';

const FIGURES = 5;

/** The day of the table that ships with the app: Fawaz Ahmed's exchange-api, under CC0 1.0. */
export const REFERENCE_DATE: Day = table.date;

const perDollar: Record<string, number | undefined> = table.usd;

/** A rate to propose, the way round in which it reads as 1 or more. It counts only once the user saves it. */
export const referenceRate = (one: string, other: string): Exchange | null => {
  const ratio =
    (perDollar[other.toLowerCase()] ?? NaN) /
    (perDollar[one.toLowerCase()] ?? NaN);
  const [from, to, rate] =
    ratio >= 1 ? [one, other, ratio] : [other, one, 1 / ratio];
  return rate <= LIMITS.rate
    ? { from, to, rate: Number(rate.toPrecision(FIGURES)) }
    : null;
};

/** A first rate for two currencies: the one that an event's owner gave it, else the reference. */
export const proposedRate = (
  one: string,
  other: string,
  event?: LifeEvent,
): (Exchange & { source: 'event' | 'reference'; date: Day }) | null => {
  const given = event?.rates.find(rate => isBetween(rate, one, other));
  if (event && given) {
    return { ...given, source: 'event', date: dayOf(event.startAt) };
  }
  const reference = referenceRate(one, other);
  return (
    reference && { ...reference, source: 'reference', date: REFERENCE_DATE }
  );
};
