import { data } from 'currency-codes';

import { LIMITS } from '../limits';

/** The Caribbean guilder came into use in 2025, after the package's list was made. */
const NEWER = [{ code: 'XCG', digits: 2 }];

const DIGITS = new Map(
  [...data, ...NEWER].map(({ code, digits }) => [code, digits]),
);

/** An amount in a currency's ISO 4217 minor units. */
export type Money = { amount: number; currency: string };

export const CURRENCIES: readonly string[] = [...DIGITS.keys()].sort();

export const isCurrency = (code: string): boolean => DIGITS.has(code);

/** How many decimals a currency has. */
export const digitsOf = (currency: string): number => DIGITS.get(currency) ?? 2;

/** These have minor units in ISO 4217, but none in cash by Unicode's CLDR (version 49). */
const WHOLE_UNITS_IN_USE = new Set(
  'AFN ALL AMD COP CRC CZK GYD HUF IDR IQD IRR KPW LAK LBP MGA MMK MNT MUR NOK PKR RSD SEK SOS SYP TWD TZS UZS YER'.split(
    ' ',
  ),
);

/** The largest amount, in minor units. The limit counts the smallest unit in use. */
export const maxAmountOf = (currency: string | null): number =>
  currency && WHOLE_UNITS_IN_USE.has(currency)
    ? LIMITS.amount * 10 ** digitsOf(currency)
    : LIMITS.amount;

/** An amount as plain decimal text: 1999 USD is `19.99`. */
export const toDecimal = (amount: number, currency: string): string => {
  const digits = digitsOf(currency);
  return (amount / 10 ** digits).toFixed(digits);
};
