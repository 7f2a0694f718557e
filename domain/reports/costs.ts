import { addDays, type DayRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Project } from '../entities/project';
import { projectOf } from '../ledger/links';
import { type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { categoriesIn, changeIn, comparisonOf } from './comparison';
import { type Doubt, isWhole, largestOf } from './grounds';
import { roundedShares } from './percents';
import { type Change, changeOf, type Period, rangeOf } from './period';
import type { Conditions } from './query';
import { emptyTotal, hasMoney, type Total } from '../money/total';
import { type Spending, spendingOf, totalsBy } from './spending';

export type RankedCategory = Total & {
  category: string;
  /** Of the total, from 0 to 1 in whole percents. Null if money is left out, or a category is below zero. */
  share: number | null;
  /** `approximate` if a rate went into either period. */
  change: (Change & { approximate: boolean }) | null;
};

export type CostSummary = {
  /** The period so far. */
  range: DayRange;
  spent: Spending;
  /** What is dated or spread on the period's days after today. */
  ahead: Total;
  /** The same days of the period before, where there are grounds to compare. */
  previous: { range: DayRange; change: Change; approximate: boolean } | null;
  /** Why the two are not compared. */
  doubt: Doubt | null;
  categories: RankedCategory[];
  /** The category that took the most, unless money with no rate could make it another. */
  top: RankedCategory | null;
};

/** Largest first, by what each counts. Equals go by their names, so that every screen agrees. */
export const byAmount = <Key>(totals: Map<Key, Total>): [Key, Total][] =>
  [...totals].sort(
    (a, b) =>
      b[1].amount - a[1].amount || Number(a[0] > b[0]) - Number(a[0] < b[0]),
  );

export const costSummary = (
  ledger: Ledger,
  viewer: Viewer,
  period: Period,
  subject: Omit<Conditions, 'range'>,
): CostSummary => {
  const comparison = comparisonOf(ledger, viewer, period, subject, 'previous');
  const { range, spent, earlier, doubt, total: overall } = comparison;
  const rows = byAmount(
    new Map(
      categoriesIn(comparison).map(category => [
        category,
        spent.totalByCategory.get(category) ?? emptyTotal(spent.currency),
      ]),
    ),
  );
  const shares =
    spent.amount > 0 &&
    rows.every(([, total]) => total.amount >= 0 && isWhole(total)) &&
    roundedShares(rows.map(([, total]) => total.amount));
  const categories = rows.map(([category, total], index): RankedCategory => {
    const compared = changeIn(comparison, [category]);
    return {
      ...total,
      category,
      share: shares ? shares[index] : null,
      change: compared && {
        ...changeOf(compared.now.amount, compared.was.amount),
        approximate: compared.approximate,
      },
    };
  });
  return {
    range,
    spent,
    ahead: spendingOf(ledger, viewer, {
      ...subject,
      range: { from: addDays(range.to, 1), to: rangeOf(period).to },
    }),
    previous: overall && {
      range: earlier[0].range,
      change: changeOf(overall.now.amount, overall.was.amount),
      approximate: overall.approximate,
    },
    doubt,
    categories,
    top: largestOf(categories, row => row),
  };
};

const ranked = <Key>(totals: Map<Key, Total>): [Key, Total][] =>
  byAmount(totals).filter(([, total]) => hasMoney(total));

export const totalsByEvent = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): [LifeEvent, Total][] =>
  ranked(
    totalsBy(ledger, viewer, { ...query, anyEvent: true }, line => line.event),
  );

export const totalsByProject = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): [Project, Total][] =>
  ranked(
    totalsBy(ledger, viewer, query, ({ cost, event }) =>
      cost.projectId || event?.projectId ? projectOf(ledger, cost) : undefined,
    ),
  );
