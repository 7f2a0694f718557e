import type { Money } from './currency';

/** A sum in one currency. Other currencies are named beside it, never added to it. */
export type Total = Money & {
  /** Part of it was converted by a rate. */
  approximate: boolean;
  /** What it leaves out, for want of a rate. */
  leftOut: Money[];
  /** "My share" and "Total" differ. */
  isShared: boolean;
};

export const emptyTotal = (currency: string): Total => ({
  amount: 0,
  currency,
  approximate: false,
  leftOut: [],
  isShared: false,
});

/** Adds an amount to a total, or in another currency to what the total leaves out. */
export const addToTotal = (
  total: Total,
  amount: number,
  { currency, approximate }: Pick<Total, 'currency' | 'approximate'>,
): void => {
  if (amount === 0) {
    return;
  }
  if (currency === total.currency) {
    total.amount += amount;
    total.approximate ||= approximate;
    return;
  }
  const other = total.leftOut.find(money => money.currency === currency);
  if (other) {
    other.amount += amount;
  } else {
    total.leftOut.push({ amount, currency });
  }
};

export const sumTotals = (
  totals: readonly Total[],
  currency: string,
): Total => {
  const sum = emptyTotal(currency);
  for (const total of totals) {
    sum.isShared ||= total.isShared;
    addToTotal(sum, total.amount, total);
    for (const { amount, currency: paid } of total.leftOut) {
      addToTotal(sum, amount, { currency: paid, approximate: false });
    }
  }
  return sum;
};

/** It holds money in some currency. */
export const hasMoney = (total: Total): boolean =>
  total.amount !== 0 || total.leftOut.length > 0;

/** Lets the first other currency lead a total that has nothing in its own: "€340", not "¥0 and €340". */
export const inPaidCurrency = (total: Total): Total => {
  const [first, ...rest] = total.leftOut;
  return total.amount === 0 && first
    ? { ...total, ...first, approximate: false, leftOut: rest }
    : total;
};
