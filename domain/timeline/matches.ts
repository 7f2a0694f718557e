import {
  dayOf,
  type DayRange,
  isWithin,
  type Month,
  monthOf,
  monthsOf,
  overlap,
  yearRange,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal, GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { type Reached, reachedWithin } from '../goals/reached';
import {
  allRecords,
  type Ledger,
  remember,
  recordsById,
  type Shelf,
  type ShelfEntry,
  shelvesOf,
  type Table,
} from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Line, pagesOf } from '../reports/lines';
import { ALL_TIME, upTo } from '../reports/period';
import { predicatesOf, type TimelineFilter } from './filter';

/** What a filter finds in one month, in no set order. */
export type Matches = {
  events: LifeEvent[];
  costs: Line[];
  tasks: Task[];
  checkIns: GoalEntry[];
  reached: Reached[];
};

export const groupBy = <T>(
  rows: readonly T[],
  keyOf: (row: T) => string,
): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) {
      groups.set(key, [row]);
    }
  }
  return groups;
};

const indexMonths = remember((table: Table<unknown>) =>
  groupBy(shelvesOf(table), ({ month }) => month),
);

const shelvesIn = <T>(table: Table<T>, month: Month): ShelfEntry<T>[] =>
  (indexMonths(table).get(month) ?? []) as ShelfEntry<T>[];

const rowsIn = <T>(table: Table<T>, month: Month): T[] =>
  shelvesIn(table, month).flatMap(({ shelf }) => shelf.rows);

const finishedOn = remember((shelf: Shelf<Task>) => [
  ...groupBy(
    shelf.rows.filter(task => task.doneAt),
    task => monthOf(task.doneAt as string),
  ),
]);

/** Tasks are shelved by when they were due, and shown by when they were done. */
const finishedByMonth = remember((tasks: Ledger['tasks']) =>
  groupBy(
    shelvesOf(tasks).flatMap(({ shelf }) => finishedOn(shelf)),
    ([month]) => month,
  ),
);

/** The days that a filter covers. Nothing after today has been done. */
export const daysCovered = (filter: TimelineFilter, viewer: Viewer): DayRange =>
  upTo(filter.range ?? ALL_TIME, viewer.today);

/** The first month with anything in it. Reads no cost or event. */
export const firstMonthOf = (ledger: Ledger): Month | undefined =>
  [ledger.costs, ledger.events, ledger.goals, ledger['goal-entries']]
    .flatMap((table: Table<unknown>) => shelvesOf(table)[0]?.month ?? [])
    .concat([...finishedByMonth(ledger.tasks).keys()])
    .sort()[0];

/** The check-in's own row says that it met a daily goal. */
export const isToldByCheckIn = (goal: Goal): boolean =>
  goal.kind === 'checkIn' && goal.period === 'day';

/**
 * Visits a filter's matches a month at a time, newest first, until `visit` answers false.
 * An event that began before the filter's days and runs into them is among the first month's.
 */
export const scanTimeline = (
  ledger: Ledger,
  viewer: Viewer,
  filter: TimelineFilter,
  visit: (matches: Matches) => boolean,
): void => {
  const range = daysCovered(filter, viewer);
  const firstMonth = firstMonthOf(ledger);
  const logged =
    firstMonth && overlap(range, { from: `${firstMonth}-01`, to: range.to });
  if (!logged) {
    return;
  }
  const { event, costs, task, goal } = predicatesOf(ledger, filter);
  const lens = { ...viewer, onDate: true };
  const goals = recordsById(ledger.goals);
  const reachable = allRecords(ledger.goals).filter(
    row => goal?.(row) && !isToldByCheckIn(row),
  );
  const isShown = (entry: GoalEntry): boolean => {
    const owner = goals.get(entry.goalId);
    return Boolean(owner && goal?.(owner, entry));
  };
  let reached = { year: '', months: new Map<Month, Reached[]>() };

  for (const month of monthsOf(logged).reverse()) {
    const isFirst = month === monthOf(range.from);
    const isCut = isFirst || month === monthOf(range.to);
    const inRange = <T>(rows: T[], momentOf: (row: T) => string): T[] =>
      isCut ? rows.filter(row => isWithin(dayOf(momentOf(row)), range)) : rows;

    const year = month.slice(0, 4);
    if (reached.year !== year) {
      const days = overlap(yearRange(year), range) as DayRange;
      const found = reachedWithin(ledger, viewer, days, reachable);
      reached = { year, months: groupBy(found, ({ day }) => monthOf(day)) };
    }

    const matches: Matches = {
      events: [],
      costs: [],
      tasks: [],
      checkIns: [],
      reached: reached.months.get(month) ?? [],
    };
    if (event) {
      const running = isFirst
        ? allRecords(ledger.events).filter(
            row => row.startAt < range.from && row.endAt >= range.from,
          )
        : [];
      matches.events = inRange(rowsIn(ledger.events, month), row => row.startAt)
        .concat(running)
        .filter(event);
    }
    if (costs) {
      const shelves = shelvesIn(ledger.costs, month).map(entry =>
        costs(entry.shelf, pagesOf(ledger, entry, lens)[0].lines),
      );
      const lines = matches.costs.concat(...shelves);
      matches.costs = inRange(lines, line => line.cost.date);
    }
    if (task) {
      const done = (finishedByMonth(ledger.tasks).get(month) ?? []).flatMap(
        ([, rows]) => rows.filter(task),
      );
      matches.tasks = inRange(done, row => row.doneAt as string);
    }
    if (goal) {
      const entries = rowsIn(ledger['goal-entries'], month).filter(isShown);
      matches.checkIns = inRange(entries, row => row.date);
    }
    if (!visit(matches)) {
      return;
    }
  }
};
