import { type Day, type DayRange, isWithin, monthRange } from '../dates/days';
import type { Goal, GoalEntry } from '../entities/goal';
import { groupBy } from '../group';
import { type Ledger, monthsWithRecords, summarize } from '../ledger/table';
import { pausedDays } from './archive';

const entriesByGoal = summarize((entries: readonly GoalEntry[]) =>
  groupBy(entries, entry => entry.goalId),
);

export const checkInsWithin = (
  ledger: Ledger,
  { id }: Pick<Goal, 'id'>,
  range: DayRange,
): GoalEntry[] =>
  entriesByGoal(ledger['goal-entries'], { range })
    .flatMap(groups => groups.get(id) ?? [])
    .filter(({ date }) => isWithin(date, range));

const isLater = (a: GoalEntry, b: GoalEntry): boolean =>
  a.date === b.date ? a.updatedAt > b.updatedAt : a.date > b.date;

/** The value of the latest check-in that added something. Older months are read only until one is found. */
export const lastCheckIn = (ledger: Ledger, goal: Goal): number | null => {
  for (const month of monthsWithRecords(ledger['goal-entries']).reverse()) {
    const added = checkInsWithin(ledger, goal, monthRange(month)).filter(
      ({ value }) => value > 0,
    );
    if (added.length > 0) {
      return added.reduce((a, b) => (isLater(b, a) ? b : a)).value;
    }
  }
  return null;
};

/** What one tap checks in: the last value, or 1 for a goal that only counts times. */
export const offeredCheckIn = (ledger: Ledger, goal: Goal): number | null =>
  lastCheckIn(ledger, goal) ?? (goal.currency || goal.unit ? null : 1);

/** Why a check-in on a day could not count. One before the start counts: see `withDatesOfRecords`. */
export const checkInDayProblem = (
  goal: Goal,
  day: Day,
  today: Day,
): 'future' | 'afterEnd' | 'archived' | null => {
  if (day > today) {
    return 'future';
  }
  if (pausedDays(goal).some(days => isWithin(day, days))) {
    return 'archived';
  }
  return goal.endsOn && day > goal.endsOn ? 'afterEnd' : null;
};
