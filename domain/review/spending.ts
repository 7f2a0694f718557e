import type { Day, DayRange } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { costSummary } from '../reports/costs';
import type { Change } from '../reports/period';
import { inPaidCurrency } from '../money/total';
import { type Spending, spendingOf } from '../reports/spending';
import { firstDayOf, type ReviewPeriod } from './periods';

const MOST_CATEGORIES = 3;

export type SpendingStory = {
  spent: Spending;
  /** The largest categories. `share` is from 0 to 1. */
  largest: { category: string; amount: number; share: number }[];
  /** Null when the period before reaches back past the first cost. */
  comparison: {
    range: DayRange;
    change: Change;
    /** The categories that changed most, either way. */
    movers: { category: string; change: Change }[];
  } | null;
  firstCostOn: Day;
};

/** The viewer's share, in their currency; in another, if all of it was paid in that. */
export const spendingStory = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
  range: DayRange,
): SpendingStory | null => {
  const { amount, currency } = inPaidCurrency(
    spendingOf(ledger, viewer, { range }),
  );
  const firstCostOn = firstDayOf(ledger, 'costs');
  if (amount === 0 || !firstCostOn) {
    return null;
  }
  const { spent, previous, categories } = costSummary(ledger, viewer, period, {
    currency,
  });
  const movers = categories
    .flatMap(({ category, change }) =>
      change?.difference ? { category, change } : [],
    )
    .sort(
      (a, b) => Math.abs(b.change.difference) - Math.abs(a.change.difference),
    )
    .slice(0, MOST_CATEGORIES);
  return {
    spent,
    largest: categories.filter(row => row.amount > 0).slice(0, MOST_CATEGORIES),
    comparison:
      previous && firstCostOn <= previous.range.from
        ? { ...previous, movers }
        : null,
    firstCostOn,
  };
};
