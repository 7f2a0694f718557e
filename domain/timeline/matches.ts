import { remember } from '../remember';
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
import { isOuting, type LifeEvent } from '../entities/event';
import type { Goal, GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { type Reached, reachedWithin } from '../goals/history';
import { groupBy } from '../group';
import {
  allRecords,
  type Ledger,
  monthsWithRecords,
  recordsById,
  recordsIn,
  summarize,
  type Table,
} from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Line, linesByMonth } from '../reports/lines';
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

const finished = summarize((tasks: readonly Task[]) => [
  ...groupBy(tasks, task => task.doneAt && monthOf(task.doneAt)),
]);

/** Tasks are dated by when they were due, and shown by when they were done. */
const finishedByMonth = remember((tasks: Ledger['tasks']) =>
  groupBy(finished(tasks).flat(), ([month]) => month),
);

/** The days that a filter covers: those that it names, or else all that have come. */
export const daysCovered = (filter: TimelineFilter, viewer: Viewer): DayRange =>
  filter.range ?? upTo(ALL_TIME, viewer.today);

/** The first month with anything in it. Reads no cost or event. */
export const firstMonthOf = (ledger: Ledger): Month | undefined =>
  [ledger.costs, ledger.events, ledger.goals, ledger['goal-entries']]
    .flatMap((table: Table<unknown>) => monthsWithRecords(table)[0] ?? [])
    .concat([...finishedByMonth(ledger.tasks).keys()])
    .sort()[0];

/** The check-in's own item says that it met a daily goal. */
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
  const counter = { ...viewer, onDate: true };
  const goals = recordsById(ledger.goals);
  const reachable = allRecords(ledger.goals).filter(
    record => goal?.(record) && !isToldByCheckIn(record),
  );
  const isShown = (entry: GoalEntry): boolean => {
    const owner = goals.get(entry.goalId);
    return Boolean(owner && goal?.(owner, entry));
  };
  let reached = { year: '', months: new Map<Month, Reached[]>() };

  for (const month of monthsOf(logged).reverse()) {
    const isFirst = month === monthOf(range.from);
    const isCut = isFirst || month === monthOf(range.to);
    const inRange = <T>(records: T[], momentOf: (record: T) => string): T[] =>
      isCut
        ? records.filter(record => isWithin(dayOf(momentOf(record)), range))
        : records;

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
            record => record.startAt < range.from && record.endAt >= range.from,
          )
        : [];
      matches.events = inRange(
        recordsIn(ledger.events, { month }),
        record => record.startAt,
      )
        .concat(running)
        .filter(isOuting)
        .filter(event);
    }
    if (costs) {
      const lines = matches.costs.concat(
        ...linesByMonth(ledger, counter, { month }).map(costs),
      );
      matches.costs = inRange(lines, line => line.cost.date);
    }
    if (task) {
      const done = (finishedByMonth(ledger.tasks).get(month) ?? []).flatMap(
        ([, records]) => records.filter(task),
      );
      matches.tasks = inRange(done, record => record.doneAt as string);
    }
    if (goal) {
      const entries = recordsIn(ledger['goal-entries'], { month }).filter(
        isShown,
      );
      matches.checkIns = inRange(entries, record => record.date);
    }
    if (!visit(matches)) {
      return;
    }
  }
};
