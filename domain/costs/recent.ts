import type { Month } from '../dates/days';
import type { Cost } from '../entities/cost';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';

type Costs = Ledger['costs'];

/** By date, then by when they were logged: the app's ids sort by creation. */
export const newestFirst = (a: Cost, b: Cost): number =>
  (a.date === b.date ? a.id < b.id : a.date < b.date) ? 1 : -1;

/** Each month's shelves, newest month first. */
export const costMonths = remember(
  (costs: Costs): ReadonlyMap<Month, readonly Shelf<Cost>[]> => {
    const months = new Map<Month, Shelf<Cost>[]>();
    for (const { month, shelf } of [...shelvesOf(costs)].reverse()) {
      months.set(month, [...(months.get(month) ?? []), shelf]);
    }
    return months;
  },
);

/** The newest whole months' shelves that hold `count` costs between them. */
export const recentShelves = (costs: Costs, count: number): Shelf<Cost>[] => {
  const recent: Shelf<Cost>[] = [];
  let held = 0;
  for (const shelves of costMonths(costs).values()) {
    if (held >= count) {
      break;
    }
    recent.push(...shelves);
    held += shelves.reduce((sum, shelf) => sum + shelf.rows.length, 0);
  }
  return recent;
};

const sorted = remember((shelf: Shelf<Cost>) =>
  [...shelf.rows].sort(newestFirst),
);

export const latestCosts = (costs: Costs, count: number): Cost[] =>
  recentShelves(costs, count)
    .flatMap(shelf => sorted(shelf).slice(0, count))
    .sort(newestFirst)
    .slice(0, count);
