import type { Month } from '../dates/days';
import type { Cost } from '../entities/cost';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';

type Costs = Ledger['costs'];

/** The app's ids, UUIDs of version 7, sort by creation. Those that came by the API may not. */
const isTimed = ({ id }: Cost): number => Number(id[14] === '7');

/** By date, then by when they were logged, so that a cost just saved heads its day. */
export const newestFirst = (a: Cost, b: Cost): number => {
  if (a.date !== b.date) {
    return a.date < b.date ? 1 : -1;
  }
  return isTimed(b) - isTimed(a) || (a.id < b.id ? 1 : -1);
};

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
