import type { LifeEvent } from '../entities/event';
import { digitsOf } from '../money/currency';
import { roundHalfUp } from '../money/shareOut';

type Rates = LifeEvent['rates'];

export const RATE_DECIMALS = 8;

/** What one whole unit of `from` is worth in `to`. A rate serves both ways. */
export const rateOf = (
  rates: Rates,
  from: string,
  to: string,
): number | null => {
  const direct = rates.find(row => row.from === from && row.to === to);
  const reverse = rates.find(row => row.from === to && row.to === from);
  return direct?.rate ?? (reverse ? 1 / reverse.rate : null);
};

/** Minor units of one currency as minor units of another. */
export const convert = (
  amount: number,
  from: string,
  to: string,
  rate: number,
): number => roundHalfUp(amount * rate * 10 ** (digitsOf(to) - digitsOf(from)));

/** Sets the rate between two currencies, or with null removes it. */
export const withRate = (
  rates: Rates,
  from: string,
  to: string,
  rate: number | null,
): Rates => [
  ...rates.filter(row => rateOf([row], from, to) === null),
  ...(rate === null ? [] : [{ from, to, rate }]),
];
