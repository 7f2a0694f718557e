import { partWithin } from '../costs/prorate';
import { type Day, type DayRange, type Month, monthRange } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import { costsByEvent } from '../ledger/links';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Money } from '../money/currency';
import {
  addToTotal,
  emptyTotal,
  hasMoney,
  inPaidCurrency,
  sumTotals,
  type Total,
} from '../money/total';
import { addLines, type Line, lineOf, type Sum } from './lines';
import type { Basis, Conditions, Counting } from './query';
import { countedDays, scanCosts } from './scan';

/** The maps hold only what has costs, in no set order. Categories are by `resolveCategory`. */
export type Spending = Total & {
  byMonth: Map<Month, number>;
  byCategory: Map<string, number>;
  byMonthAndCategory: Map<Month, Map<string, number>>;
  /** Also the categories whose money is all left out. */
  totalByCategory: Map<string, Total>;
};

/** What of a cost a query counts, in the query's currency. */
export type CostPart = Money & { cost: Cost; approximate: boolean };

export const addTo = <Key>(
  sums: Map<Key, number>,
  key: Key,
  amount: number,
): void => {
  sums.set(key, (sums.get(key) ?? 0) + amount);
};

/** Adds to a total, and answers with what its amount grew by. */
const count = (
  into: Total,
  basis: Basis | undefined,
  sum: Sum,
  mine: number,
  total: number,
): number => {
  const amount = basis === 'total' ? total : mine;
  into.isShared ||= mine !== total;
  addToTotal(into, amount, sum);
  return sum.currency === into.currency ? amount : 0;
};

/** A query's total, by month and by category. For "so far", end its range today (`upTo`). */
export const spendingOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): Spending => {
  const currency = query.currency ?? viewer.currency;
  const totals = new Map<string, Total>();
  const byMonthAndCategory = new Map<Month, Map<string, number>>();
  const visit = (sum: Sum, month: Month, mine: number, total: number): void => {
    let ofCategory = totals.get(sum.category);
    if (!ofCategory) {
      ofCategory = emptyTotal(currency);
      totals.set(sum.category, ofCategory);
    }
    const amount = count(ofCategory, query.basis, sum, mine, total);
    if (amount !== 0) {
      let categories = byMonthAndCategory.get(month);
      if (!categories) {
        categories = new Map();
        byMonthAndCategory.set(month, categories);
      }
      addTo(categories, sum.category, amount);
    }
  };
  scanCosts(ledger, viewer, query, visit, visit);
  const byMonth = new Map<Month, number>();
  const byCategory = new Map<string, number>();
  byMonthAndCategory.forEach((categories, month) =>
    categories.forEach((amount, category) => {
      addTo(byMonth, month, amount);
      addTo(byCategory, category, amount);
    }),
  );
  return {
    ...sumTotals([...totals.values()], currency),
    byMonth,
    byCategory,
    byMonthAndCategory,
    totalByCategory: new Map(
      [...totals].filter(
        ([category, total]) => byCategory.has(category) || hasMoney(total),
      ),
    ),
  };
};

/** A query's total for each key. A line with no key is left out. */
export const totalsBy = <Key>(
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  keyOf: (line: Line) => Key | undefined,
): Map<Key, Total> => {
  const totals = new Map<Key, Total>();
  scanCosts(ledger, viewer, query, (line, _, mine, total) => {
    const key = keyOf(line);
    if (key !== undefined) {
      const into =
        totals.get(key) ?? emptyTotal(query.currency ?? viewer.currency);
      totals.set(key, into);
      count(into, query.basis, line, mine, total);
    }
  });
  return totals;
};

/** Visits each line that adds to a query's total. */
const forEachCounted = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visit: (line: Line, amount: number, month: Month) => void,
): void => {
  const currency = query.currency ?? viewer.currency;
  const isWhole = query.basis === 'total';
  scanCosts(ledger, viewer, query, (line, month, mine, total) => {
    const amount = isWhole ? total : mine;
    if (amount !== 0 && line.currency === currency) {
      visit(line, amount, month);
    }
  });
};

export const spendingByDay = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  isWanted: (cost: Cost) => boolean = () => true,
): Map<Day, number> => {
  const byDay = new Map<Day, number>();
  forEachCounted(ledger, viewer, query, (line, amount, month) => {
    if (!isWanted(line.cost)) {
      return;
    }
    if (!line.days) {
      addTo(byDay, line.cost.date, amount);
      return;
    }
    const whole = {
      month,
      days: line.days,
      amount: line[query.basis ?? 'mine'],
    };
    for (const day of countedDays(line, query)) {
      const part = partWithin(whole, { from: day, to: day });
      if (part !== 0) {
        addTo(byDay, day, part);
      }
    }
  });
  return byDay;
};

/** Visits each cost that adds to a query's total once, with all that it adds. */
const forEachCost = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visit: (line: Line, amount: number) => void,
): void => {
  const spread = new Map<Cost, [Line, number]>();
  forEachCounted(ledger, viewer, query, (line, amount) => {
    if (line.days) {
      spread.set(line.cost, [line, amount + (spread.get(line.cost)?.[1] ?? 0)]);
    } else {
      visit(line, amount);
    }
  });
  spread.forEach(([line, amount]) => visit(line, amount));
};

const costPartOf = (
  { cost, currency, approximate }: Line,
  amount: number,
): CostPart => ({ cost, amount, currency, approximate });

/** The costs behind a query's total, newest first. Their amounts add up to it. */
export const costPartsOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): CostPart[] => {
  const parts: CostPart[] = [];
  forEachCost(ledger, viewer, query, (line, amount) =>
    parts.push(costPartOf(line, amount)),
  );
  const byDate = groupBy(parts, ({ cost }) => cost.date);
  return [...byDate.keys()]
    .sort()
    .reverse()
    .flatMap(date => byDate.get(date) ?? []);
};

/** All of an event's costs, whenever they were paid. */
export const eventTotal = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  { basis, currency = viewer.currency }: Counting = {},
): Total =>
  addLines(
    emptyTotal(currency),
    (costsByEvent(ledger.costs).get(event.id) ?? []).map(cost =>
      lineOf(ledger, cost, event, { ...viewer, currency }),
    ),
    basis,
  );

/** A project's own costs and those of its events. */
export const projectTotal = (
  ledger: Ledger,
  viewer: Viewer,
  projectId: string,
  options: Counting = {},
): Total => spendingOf(ledger, viewer, { ...options, projectId, onDate: true });

/** The viewer's currency if any cost counts in it, else another that was paid in. The newest month usually tells. */
export const leadingCurrency = (ledger: Ledger, viewer: Viewer): string => {
  const [newest] = monthsWithRecords(ledger.costs).slice(-1);
  const spentIn = (range?: DayRange): Total =>
    spendingOf(ledger, viewer, { basis: 'total', onDate: true, range });
  return newest && spentIn(monthRange(newest)).amount !== 0
    ? viewer.currency
    : inPaidCurrency(spentIn()).currency;
};
