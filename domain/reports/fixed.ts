import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { emptyTotal, type Total } from '../money/total';
import { isWhole } from './grounds';
import { roundedShares } from './percents';
import type { Conditions } from './query';
import { totalsBy } from './spending';

type FixedSplit = {
  /** What repeating costs wrote. */
  fixed: Total;
  flexible: Total;
  /** Of each in turn, from 0 to 1. Null if money is left out, or either is below zero. */
  shares: number[] | null;
};

export const fixedSplitOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): FixedSplit => {
  const totals = totalsBy(ledger, viewer, query, ({ cost }) =>
    Boolean(cost.repeatingId),
  );
  const parts = [true, false].map(
    isFixed =>
      totals.get(isFixed) ?? emptyTotal(query.currency ?? viewer.currency),
  );
  const [fixed, flexible] = parts;
  return {
    fixed,
    flexible,
    shares:
      fixed.amount + flexible.amount > 0 &&
      parts.every(part => part.amount >= 0 && isWhole(part))
        ? roundedShares(parts.map(part => part.amount))
        : null,
  };
};
