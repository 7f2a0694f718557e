import {
  type DayRange,
  dayOf,
  isWithin,
  type Month,
  monthOf,
} from '../dates/days';
import type { Task } from '../entities/task';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  closedOn,
  openTasks,
  type Outcome,
  outcomeOf,
  type Routine,
  routinesOf,
} from '../tasks/outcome';

type Tally = Record<Outcome, number>;

export type TaskRates = {
  done: number;
  /** Done or overdue: skipped tasks and those not yet due count neither way. */
  counted: number;
  completion: number | null;
  /** Of those done. */
  onTime: number | null;
};

export type RoutineHistory = Routine & { rates: TaskRates };

/** The outcomes that the completion rate is made of. */
export const COUNTED_OUTCOMES: Outcome[] = ['onTime', 'late', 'overdue'];

export const sumTallies = (tallies: Iterable<Tally | undefined>): Tally => {
  const sum: Tally = { onTime: 0, late: 0, skipped: 0, overdue: 0, open: 0 };
  for (const tally of tallies) {
    for (const outcome of Object.keys(sum) as Outcome[]) {
      sum[outcome] += tally?.[outcome] ?? 0;
    }
  }
  return sum;
};

export const tallyOf = (tasks: readonly Task[], today: string): Tally => {
  const tally = sumTallies([]);
  for (const task of tasks) {
    tally[outcomeOf(task, today)] += 1;
  }
  return tally;
};

// A closed task's outcome does not depend on the day.
const closedTally = remember((shelf: Shelf<Task>) =>
  tallyOf(closedOn(shelf), ''),
);

/** Outcomes by the month in which the tasks were due, for the months of a range. */
export const talliesByMonth = (
  ledger: Ledger,
  { today }: Viewer,
  range: DayRange,
): Map<Month, Tally> => {
  const months = new Map<Month, Tally>();
  const add = (month: Month, tally: () => Tally): void => {
    if (month >= monthOf(range.from) && month <= monthOf(range.to)) {
      months.set(month, sumTallies([months.get(month), tally()]));
    }
  };
  for (const { month, kind, shelf } of shelvesOf(ledger.tasks)) {
    if (kind !== 'open') {
      add(month, () => closedTally(shelf));
    }
  }
  for (const task of openTasks(ledger.tasks)) {
    if (outcomeOf(task, today) === 'overdue') {
      add(monthOf(task.dueAt), () => tallyOf([task], today));
    }
  }
  return months;
};

export const ratesOf = ({ onTime, late, overdue }: Tally): TaskRates => {
  const done = onTime + late;
  const counted = done + overdue;
  return {
    done,
    counted,
    completion: counted > 0 ? done / counted : null,
    onTime: done > 0 ? onTime / done : null,
  };
};

/** Each routine with its occurrences in a range that have an outcome, oldest first. */
export const routineHistories = (
  ledger: Ledger,
  { today }: Viewer,
  range: DayRange,
): RoutineHistory[] =>
  routinesOf(ledger.tasks)
    .map(routine => {
      const occurrences = routine.occurrences.filter(
        task =>
          isWithin(dayOf(task.dueAt), range) &&
          outcomeOf(task, today) !== 'open',
      );
      return {
        ...routine,
        occurrences,
        rates: ratesOf(tallyOf(occurrences, today)),
      };
    })
    .filter(({ occurrences }) => occurrences.length > 0);
