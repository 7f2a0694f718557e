import { median } from 'simple-statistics';

import type { DayRange } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import { wasLogged } from './logging';

/** Why a period gives no grounds for a claim: it has days to come, was not really logged, or holds money with no rate. */
export type Doubt = {
  reason: 'toCome' | 'notLogged' | 'noRate';
  range: DayRange;
};

type Sum = { amount: number; leftOut: readonly { amount: number }[] };

/** It leaves no money out. */
export const isWhole = ({ leftOut }: Pick<Total, 'leftOut'>): boolean =>
  leftOut.every(({ amount }) => amount === 0);

/**
 * Decides for every screen whether what was `spent` in a range may be compared, averaged,
 * ranked or projected. Null means that it may.
 */
export const doubtAbout = (
  ledger: Pick<Ledger, 'costs'>,
  { today }: Viewer,
  range: DayRange,
  spent?: Pick<Total, 'leftOut'>,
): Doubt | null => {
  if (range.to > today) {
    return { reason: 'toCome', range };
  }
  if (!wasLogged(ledger, today, range)) {
    return { reason: 'notLogged', range };
  }
  return spent && !isWhole(spent) ? { reason: 'noRate', range } : null;
};

/** The least that a total could be. Money with no rate could be worth anything, and refunds are negative. */
export const leastOf = ({ amount, leftOut }: Sum): number =>
  leftOut.some(money => money.amount < 0) ? -Infinity : amount;

export const mostOf = ({ amount, leftOut }: Sum): number =>
  leftOut.some(money => money.amount > 0) ? Infinity : amount;

/** The item with the largest total, the first of equals. Null if money with no rate could make it another. */
export const largestOf = <Item>(
  items: readonly Item[],
  totalOf: (item: Item) => Sum,
): Item | null => {
  const least = (item: Item): number => leastOf(totalOf(item));
  const top = items.reduce(
    (best, item) => (least(item) > least(best) ? item : best),
    items[0],
  );
  return top !== undefined &&
    least(top) > 0 &&
    items.every(item => item === top || mostOf(totalOf(item)) <= least(top))
    ? top
    : null;
};

export const typicalOf = (amounts: number[]): number | null =>
  amounts.length > 0 ? Math.round(median(amounts)) : null;

/** The median of some totals. Null if money with no rate could change it. */
export const typicalTotal = (totals: readonly Sum[]): number | null => {
  // Finite, so that the two in the middle can be averaged.
  const [least, most] = [leastOf, mostOf].map(bound =>
    typicalOf(
      totals.map(total =>
        Math.max(
          Number.MIN_SAFE_INTEGER,
          Math.min(bound(total), Number.MAX_SAFE_INTEGER),
        ),
      ),
    ),
  );
  return least === most ? least : null;
};
