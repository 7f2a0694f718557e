import type { Day, Month } from '../dates/days';
import type { Cost } from '../entities/cost';
import { projectOf } from '../ledger/links';
import type { Ledger } from '../ledger/table';
import { type Money, sumByCurrency } from '../money/currency';
import { categoryKey } from './categories';
import { costMonths, newestFirst } from './recent';

/** Null lets everything through. */
export type CostFilter = {
  month: Month | null;
  category: string | null;
  eventId: string | null;
  projectId: string | null;
};

export type CostDay = { day: Day; totals: Money[]; costs: Cost[] };

/** The costs that pass a filter, unsorted: whole months, from the newest until there are `count`. */
export const filterCosts = (
  ledger: Ledger,
  { month, category, eventId, projectId }: CostFilter,
  count: number = Infinity,
): Cost[] => {
  const key = category === null ? null : categoryKey(category);
  const passes = (cost: Cost): boolean =>
    (key === null || categoryKey(cost.category) === key) &&
    (eventId === null || cost.eventId === eventId) &&
    (projectId === null || projectOf(ledger, cost)?.id === projectId);
  const found: Cost[][] = [];
  let held = 0;
  for (const [shelfMonth, shelves] of costMonths(ledger.costs)) {
    if (held < count && (month === null || month === shelfMonth)) {
      const costs = shelves.flatMap(shelf => shelf.rows.filter(passes));
      found.push(costs);
      held += costs.length;
    }
  }
  return found.flat();
};

/** Newest first, each day with what was paid on it. */
export const costsByDay = (costs: readonly Cost[]): CostDay[] => {
  const days = new Map<Day, Cost[]>();
  for (const cost of [...costs].sort(newestFirst)) {
    if (!days.get(cost.date)?.push(cost)) {
      days.set(cost.date, [cost]);
    }
  }
  return [...days].map(([day, dayCosts]) => ({
    day,
    totals: sumByCurrency(dayCosts),
    costs: dayCosts,
  }));
};
