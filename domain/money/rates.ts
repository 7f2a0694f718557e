import type { Exchange } from '../entities/rate';
import { digitsOf, type Money } from './currency';
import { roundHalfUp } from './shareOut';

export const RATE_DECIMALS = 8;

/** A rate serves both ways, so the order of the two currencies does not matter. */
export const isBetween = (
  { from, to }: Pick<Exchange, 'from' | 'to'>,
  one: string,
  other: string,
): boolean => (from === one && to === other) || (from === other && to === one);

/** Money in one of a rate's two currencies, as minor units of the other. */
export const convert = (
  { amount, currency }: Money,
  { from, to, rate }: Exchange,
): number => {
  const scale = 10 ** (digitsOf(to) - digitsOf(from));
  const exact =
    currency === from ? amount * rate * scale : amount / rate / scale;
  // Fourteen figures drop the error of binary fractions, so that an exact half rounds up.
  return roundHalfUp(Number(exact.toPrecision(14)));
};

/** Sets the rate between two currencies in a list of rates, or with null removes it. */
export const withRate = (
  rates: readonly Exchange[],
  from: string,
  to: string,
  rate: number | null,
): Exchange[] => [
  ...rates.filter(other => !isBetween(other, from, to)),
  ...(rate === null ? [] : [{ from, to, rate }]),
];
