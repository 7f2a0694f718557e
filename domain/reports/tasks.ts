import { remember } from '../remember';
import {
  type Day,
  dayOf,
  type DayRange,
  type Month,
  monthOf,
} from '../dates/days';
import type { Task } from '../entities/task';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { outcomeOf, type TaskOutcome } from '../tasks/outcome';
import {
  pendingByRoutine,
  type Routine,
  type RoutineDay,
  routineDays,
  routinesOf,
} from '../tasks/routines';
import {
  closedIn,
  type ClosedTasks,
  doneWithin,
  openOf,
} from '../tasks/stored';

type Tally = Record<TaskOutcome, number>;

export type TaskRates = {
  done: number;
  /** Done, overdue or missed. Tasks that are skipped, not yet due or without a day count neither way. */
  counted: number;
  completion: number | null;
  /** Of those done. */
  onTime: number | null;
};

export type RoutineHistory = Routine & {
  days: RoutineDay[];
  tally: Tally;
  rates: TaskRates;
};

/** The outcomes that the completion rate is made of. */
export const COUNTED_OUTCOMES: TaskOutcome[] = [
  'onTime',
  'late',
  'overdue',
  'missed',
];

const countOutcomes = (outcomes: readonly TaskOutcome[]): Tally => {
  const tally: Tally = {
    onTime: 0,
    late: 0,
    skipped: 0,
    overdue: 0,
    missed: 0,
    open: 0,
    undated: 0,
  };
  for (const outcome of outcomes) {
    tally[outcome] += 1;
  }
  return tally;
};

export const sumTallies = (tallies: Iterable<Tally | undefined>): Tally => {
  const sum = countOutcomes([]);
  for (const tally of tallies) {
    for (const outcome of Object.keys(sum) as TaskOutcome[]) {
      sum[outcome] += tally?.[outcome] ?? 0;
    }
  }
  return sum;
};

export const tallyOf = (tasks: readonly Task[], today: Day): Tally =>
  countOutcomes(tasks.map(task => outcomeOf(task, today)));

// A closed task's outcome does not depend on the day.
const closedTally = remember(({ tasks }: ClosedTasks) => tallyOf(tasks, ''));

/** Outcomes by the month in which the tasks were due, for the months of a range. */
export const talliesByMonth = (
  { tasks }: Ledger,
  { today }: Viewer,
  range: DayRange,
): Map<Month, Tally> => {
  const months = new Map(
    monthsWithRecords(tasks, { range, kinds: ['', 'spread'] }).map(month => [
      month,
      { ...closedTally(closedIn(tasks, month)) },
    ]),
  );
  const add = (day: Day, outcome: TaskOutcome): void => {
    const month = monthOf(day);
    if (
      COUNTED_OUTCOMES.includes(outcome) &&
      month >= monthOf(range.from) &&
      month <= monthOf(range.to)
    ) {
      const tally = months.get(month) ?? countOutcomes([]);
      tally[outcome] += 1;
      months.set(month, tally);
    }
  };
  for (const task of openOf(tasks).single) {
    add(dayOf(task.dueAt), outcomeOf(task, today));
  }
  for (const days of pendingByRoutine(tasks, today).values()) {
    days.forEach(({ day, outcome }) => add(day, outcome));
  }
  return months;
};

/** How many tasks were finished in a range. Only the completion rate goes by the due day. */
export const countDone = ({ tasks }: Ledger, range: DayRange): number =>
  doneWithin(tasks, range).length;

export const ratesOf = (tally: Tally): TaskRates => {
  const done = tally.onTime + tally.late;
  const counted = done + tally.overdue + tally.missed;
  return {
    done,
    counted,
    completion: counted > 0 ? done / counted : null,
    onTime: done > 0 ? tally.onTime / done : null,
  };
};

/** Each routine with its days in a range that have an outcome, oldest first. */
export const routineHistories = (
  { tasks }: Ledger,
  { today }: Viewer,
  range: DayRange,
): RoutineHistory[] =>
  routinesOf(tasks)
    .map(routine => {
      const days = routineDays(tasks, today, routine.seriesId, range).filter(
        ({ state }) => state !== 'toCome',
      );
      const tally = countOutcomes(days.map(({ outcome }) => outcome));
      return { ...routine, days, tally, rates: ratesOf(tally) };
    })
    .filter(({ days }) => days.length > 0);
