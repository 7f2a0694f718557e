import { newestFirst } from '../costs/recent';
import { addDays, type DayRange, monthOf } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Project } from '../entities/project';
import { projectOf } from '../ledger/links';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  type Change,
  changeOf,
  countedRange,
  type Period,
  previousRange,
  rangeOf,
} from './period';
import type { Conditions, Counting } from './query';
import { emptyTotal, hasMoney, type Total } from '../money/total';
import {
  type CostPart,
  costPartOf,
  forEachCost,
  type Spending,
  spendingOf,
  totalsBy,
} from './spending';

export type RankedCategory = Total & {
  category: string;
  /** Of the total, from 0 to 1. */
  share: number;
  change: Change | null;
};

export type CostSummary = {
  /** The period so far. */
  range: DayRange;
  spent: Spending;
  /** What is dated or spread on the period's days after today. */
  ahead: number;
  /** The same days of the period before, once something had been logged by then. */
  previous: { range: DayRange; change: Change } | null;
  categories: RankedCategory[];
};

export const largestFirst = <Key>(amounts: Map<Key, number>): [Key, number][] =>
  [...amounts].sort((a, b) => b[1] - a[1]);

/** Largest first, by what each counts. */
export const byAmount = <Key>(totals: Map<Key, Total>): [Key, Total][] =>
  [...totals].sort((a, b) => b[1].amount - a[1].amount);

export const costSummary = (
  ledger: Ledger,
  viewer: Viewer,
  period: Period,
  subject: Counting & Pick<Conditions, 'category'>,
): CostSummary => {
  const within = (range: DayRange): Spending =>
    spendingOf(ledger, viewer, { ...subject, range });
  const range = countedRange(period, viewer.today);
  const spent = within(range);
  const earlier =
    range.from > viewer.today ? null : previousRange(period, viewer.today);
  const before = earlier && within(earlier);
  const compares =
    earlier &&
    before &&
    (before.amount !== 0 ||
      monthsWithRecords(ledger.costs).some(
        month => month <= monthOf(earlier.to),
      ));
  const totals = new Map(spent.totalByCategory);
  before?.byCategory.forEach((_, category) =>
    totals.set(category, totals.get(category) ?? emptyTotal(spent.currency)),
  );
  return {
    range,
    spent,
    ahead: within({ from: addDays(range.to, 1), to: rangeOf(period).to })
      .amount,
    previous: compares
      ? { range: earlier, change: changeOf(spent.amount, before.amount) }
      : null,
    categories: byAmount(totals).map(([category, total]) => ({
      ...total,
      category,
      share: total.amount / (spent.amount || 1),
      change:
        compares &&
        total.leftOut.length === 0 &&
        !before.totalByCategory.get(category)?.leftOut.length
          ? changeOf(total.amount, before.byCategory.get(category) ?? 0)
          : null,
    })),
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

/** By what each puts into the query's total, and of equal ones the newest. */
export const largestCosts = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  limit: number,
): CostPart[] => {
  const largest: CostPart[] = [];
  let least = 0;
  forEachCost(ledger, viewer, query, (line, amount) => {
    if (amount >= least) {
      largest.push(costPartOf(line, amount));
      largest
        .sort((a, b) => b.amount - a.amount || newestFirst(a.cost, b.cost))
        .splice(limit);
      least = largest[limit - 1]?.amount ?? 0;
    }
  });
  return largest;
};
