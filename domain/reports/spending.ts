import { noteKey } from '../costs/notes';
import { type Day, type DayRange, type Month, monthRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import { costsByEvent } from '../ledger/links';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  emptyTotal,
  hasMoney,
  inPaidCurrency,
  sumTotals,
  type Total,
} from '../money/total';
import { remember, rememberEach } from '../remember';
import {
  addLine,
  addLines,
  type Line,
  lineOf,
  type MonthLines,
  type Sum,
  sumsOf,
  sumsOfMonth,
} from './lines';
import { categoryTest } from './match';
import type { Basis, Conditions, Counting } from './query';
import { countedMonths, dayPartsOf, scanCosts } from './scan';

/** The maps hold only what has costs, in no set order. Categories are by `resolveCategory`. */
export type Spending = Total & {
  byMonth: Map<Month, number>;
  byCategory: Map<string, number>;
  /** Also the categories whose money is all left out. */
  totalByCategory: Map<string, Total>;
};

export const addTo = <Key>(
  sums: Map<Key, number>,
  key: Key,
  amount: number,
): void => {
  sums.set(key, (sums.get(key) ?? 0) + amount);
};

const countingOf = (query: Counting, viewer: Viewer): Required<Counting> => ({
  currency: query.currency ?? viewer.currency,
  basis: query.basis ?? 'mine',
});

const addToTotalOf = <Key>(
  totals: Map<Key, Total>,
  key: Key,
  sum: Sum,
  { currency, basis }: Required<Counting>,
): void => {
  let total = totals.get(key);
  if (!total) {
    totals.set(key, (total = emptyTotal(currency)));
  }
  addLine(total, sum, basis);
};

/** Visits the few sums of each month that a query counts. Queries for one category after another share them. */
const scanSums = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visit: (sum: Sum, month: Month) => void,
): void => {
  const isCategory = categoryTest(ledger, query);
  const ofAll = { ...query, category: undefined, exceptCategories: undefined };
  for (const each of countedMonths(ledger, viewer, ofAll)) {
    for (const sum of sumsOfMonth(each)) {
      if (!isCategory || isCategory(sum.category)) {
        visit(sum, each.month);
      }
    }
  }
};

/** A query's total, by month and by category. For "so far", end its range today (`upTo`). */
export const spendingOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): Spending => {
  const counting = countingOf(query, viewer);
  const { currency, basis } = counting;
  const totals = new Map<string, Total>();
  const byMonth = new Map<Month, number>();
  const byCategory = new Map<string, number>();
  scanSums(ledger, viewer, query, (sum, month) => {
    addToTotalOf(totals, sum.category, sum, counting);
    const amount = sum[basis];
    if (amount !== 0 && sum.currency === currency) {
      addTo(byMonth, month, amount);
      addTo(byCategory, sum.category, amount);
    }
  });
  return {
    ...sumTotals([...totals.values()], currency),
    byMonth,
    byCategory,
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
  const counting = countingOf(query, viewer);
  scanCosts(ledger, viewer, query, line => {
    const key = keyOf(line);
    if (key !== undefined) {
      addToTotalOf(totals, key, line, counting);
    }
  });
  return totals;
};

/** A query's total in each month that has a cost of it. */
export const totalsByMonth = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): Map<Month, Total> => {
  const totals = new Map<Month, Total>();
  const counting = countingOf(query, viewer);
  scanSums(ledger, viewer, query, (sum, month) =>
    addToTotalOf(totals, month, sum, counting),
  );
  return totals;
};

const sumsByNote = remember(({ lines }: MonthLines) =>
  Array.from(
    groupBy(lines, ({ cost }) => noteKey(cost)),
    ([key, some]) => ({
      key,
      note: some[some.length - 1].cost.note,
      sums: sumsOf(some),
    }),
  ),
);

/** A query's total for each note, by `noteKey`, and a recent spelling of each. */
export const totalsByNote = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): { totals: Map<string, Total>; spellings: Map<string, string> } => {
  const totals = new Map<string, Total>();
  const spellings = new Map<string, string>();
  const counting = countingOf(query, viewer);
  for (const month of countedMonths(ledger, viewer, query)) {
    for (const { key, note, sums } of sumsByNote(month)) {
      spellings.set(key, note);
      sums.forEach(sum => addToTotalOf(totals, key, sum, counting));
    }
  }
  return { totals, spellings };
};

const amountsByDay = rememberEach(
  ({ lines }: MonthLines, currency: string, basis: Basis) => {
    const byDay = new Map<Day, number>();
    for (const line of lines) {
      if (line[basis] === 0 || line.currency !== currency) {
        continue;
      }
      if (line.days) {
        dayPartsOf(line, basis).forEach(
          ([day, part]) => part !== 0 && addTo(byDay, day, part),
        );
      } else {
        addTo(byDay, line.cost.date, line[basis]);
      }
    }
    return byDay;
  },
);

export const spendingByDay = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): Map<Day, number> => {
  const byDay = new Map<Day, number>();
  const { currency, basis } = countingOf(query, viewer);
  for (const month of countedMonths(ledger, viewer, query)) {
    amountsByDay(month, currency, basis).forEach((amount, day) =>
      addTo(byDay, day, amount),
    );
  }
  return byDay;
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
