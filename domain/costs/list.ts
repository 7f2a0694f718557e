import { type Day, type Month, monthOf, monthRange } from '../dates/days';
import type { Draft } from '../entities';
import { groupBy } from '../group';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Line, linesByMonth } from '../reports/lines';
import { costTest } from '../reports/match';
import { newestFirst } from './recent';

/** Null lets everything through. */
export type CostFilter = {
  month: Month | null;
  category: string | null;
  eventId: string | null;
  projectId: string | null;
};

/** The costs that pass a filter, unsorted: whole months, from the newest until there are `count`. */
export const filterCosts = (
  ledger: Ledger,
  viewer: Viewer,
  filter: CostFilter,
  count: number = Infinity,
): Line[] => {
  const passes = costTest(ledger, {
    category: filter.category ?? undefined,
    eventId: filter.eventId ?? undefined,
    projectId: filter.projectId ?? undefined,
  });
  const counter = { ...viewer, onDate: true };
  const months = filter.month
    ? [filter.month]
    : monthsWithRecords(ledger.costs);
  const found: Line[][] = [];
  let held = 0;
  for (const month of months.reverse()) {
    for (const { lines } of held < count
      ? linesByMonth(ledger, counter, { month })
      : []) {
      const passed = passes ? lines.filter(passes) : lines;
      found.push(passed);
      held += passed.length;
    }
  }
  return found.flat();
};

/** Newest first. */
export const costsByDay = (lines: readonly Line[]): Map<Day, Line[]> =>
  groupBy(
    [...lines].sort((a, b) => newestFirst(a.cost, b.cost)),
    ({ cost }) => cost.date,
  );

/** A new cost that would pass a filter: in another month it is dated on the day nearest to today. */
export const draftPassing = (
  { month, category, eventId, projectId }: CostFilter,
  today: Day,
): Partial<Draft<'costs'>> => {
  const { from, to } = monthRange(month ?? monthOf(today));
  return {
    date: [from, today, to].sort()[1],
    ...(category !== null && { category }),
    ...((eventId || projectId) && { eventId, projectId }),
  };
};
