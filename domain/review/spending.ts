import { type Month, monthRange, monthsOf } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { hasMoney, type Total } from '../money/total';
import {
  type CostSummary,
  costSummary,
  type RankedCategory,
} from '../reports/costs';
import { doubtAbout, isWhole } from '../reports/grounds';
import { leadingCurrency, spendingOf } from '../reports/spending';
import type { ReviewPeriod } from './periods';

const MOST_CATEGORIES = 3;

export type SpendingStory = CostSummary & {
  /** The first few categories, and any that money with no rate could put among them. */
  largest: RankedCategory[];
  /** The categories that changed most, either way. None unless the periods are compared. */
  movers: (RankedCategory & {
    change: NonNullable<RankedCategory['change']>;
  })[];
  /** The months that are over and were really logged, for the analysis to compare. */
  months: (Total & { month: Month })[];
};

/** The viewer's share, as Overview counts it. */
export const spendingStory = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
): SpendingStory | null => {
  const summary = costSummary(ledger, viewer, period, {
    currency: leadingCurrency(ledger, viewer),
  });
  const { range, spent, previous, categories } = summary;
  if (range.from > viewer.today || !hasMoney(spent)) {
    return null;
  }
  return {
    ...summary,
    largest: categories.filter(
      (row, rank) => hasMoney(row) && (rank < MOST_CATEGORIES || !isWhole(row)),
    ),
    movers: (previous ? categories : [])
      .flatMap(({ change, ...row }) =>
        change?.difference ? { ...row, change } : [],
      )
      .sort(
        (a, b) => Math.abs(b.change.difference) - Math.abs(a.change.difference),
      )
      .slice(0, MOST_CATEGORIES),
    months: monthsOf(range)
      .filter(month => !doubtAbout(ledger, viewer, monthRange(month)))
      .map(month => ({
        ...spendingOf(ledger, viewer, {
          range: monthRange(month),
          currency: spent.currency,
        }),
        month,
      })),
  };
};
