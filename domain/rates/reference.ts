import table from '@fawazahmed0/currency-api/v1/currencies/usd.min.json';

import type { Day } from '../dates/days';
import type { Exchange } from '../entities/rate';
import { LIMITS } from '../limits';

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
