import { type Day, monthOf } from '../dates/days';
import type { Goal, GoalEntry } from '../entities/goal';
import { type Ledger, shelvesOf } from '../ledger/table';

const isLater = (a: GoalEntry, b: GoalEntry): boolean =>
  a.date === b.date ? a.updatedAt > b.updatedAt : a.date > b.date;

/** The value of the latest check-in that added something. Older shelves are read only until one is found. */
export const lastCheckIn = (ledger: Ledger, goal: Goal): number | null => {
  const shelves = shelvesOf(ledger['goal-entries']);
  for (let index = shelves.length - 1; index >= 0; index -= 1) {
    const { month, shelf } = shelves[index];
    if (month < monthOf(goal.startsOn)) {
      break;
    }
    let last: GoalEntry | undefined;
    for (const entry of shelf.rows) {
      if (entry.goalId === goal.id && entry.value > 0) {
        last = !last || isLater(entry, last) ? entry : last;
      }
    }
    if (last) {
      return last.value;
    }
  }
  return null;
};

/** What one tap checks in: the last value, or 1 for a goal that only counts times. */
export const offeredCheckIn = (ledger: Ledger, goal: Goal): number | null =>
  lastCheckIn(ledger, goal) ?? (goal.currency || goal.unit ? null : 1);

/** Why a check-in on a day could not count. One before the start moves the start back. */
export const checkInDayProblem = (
  goal: Goal,
  day: Day,
  today: Day,
): 'future' | 'afterEnd' | null => {
  if (day > today) {
    return 'future';
  }
  return goal.endsOn && day > goal.endsOn ? 'afterEnd' : null;
};
