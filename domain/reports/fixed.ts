import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { isWhole } from './grounds';
import { roundedShares } from './percents';
import type { Conditions } from './query';
import { type Spending, spendingOf } from './spending';

type FixedSplit = {
  /** The payments of repeating costs, and those like them that were logged by hand. */
  fixed: Spending;
  flexible: Spending;
  /** The fixed part, from 0 to 1. Null if money is left out, or either is below zero. */
  share: number | null;
};

export const fixedSplitOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): FixedSplit => {
  const parts = [true, false].map(fixed =>
    spendingOf(ledger, viewer, { ...query, fixed }),
  );
  const [fixed, flexible] = parts;
  return {
    fixed,
    flexible,
    share:
      fixed.amount + flexible.amount > 0 &&
      parts.every(part => part.amount >= 0 && isWhole(part))
        ? roundedShares(parts.map(part => part.amount))[0]
        : null,
  };
};
