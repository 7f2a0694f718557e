import type { Day } from '../dates/days';
import type { Goal, GoalEntry } from '../entities/goal';
import { allRows, type Ledger, remember, shelvesOf } from '../ledger/table';
import { lifeOf } from './periods';

export type GoalState = 'active' | 'upcoming' | 'ended' | 'archived';

export const stateOf = (goal: Goal, today: Day): GoalState => {
  if (goal.archived) {
    return 'archived';
  }
  if (today < goal.startsOn) {
    return 'upcoming';
  }
  return today > lifeOf(goal).to ? 'ended' : 'active';
};

const PERIOD_ORDER = { day: 0, week: 1, month: 2, year: 3, once: 4 };

/** Every goal in a steady order: the most frequent first, then by title. */
export const goalsOf = remember((goals: Ledger['goals']): readonly Goal[] =>
  [...allRows(goals)].sort(
    (a, b) =>
      PERIOD_ORDER[a.period] - PERIOD_ORDER[b.period] ||
      a.title.localeCompare(b.title),
  ),
);

const isLater = (a: GoalEntry, b: GoalEntry): boolean =>
  a.date === b.date ? a.updatedAt > b.updatedAt : a.date > b.date;

/** The value of the latest check-in that added something. Older shelves are read only until one is found. */
export const lastCheckIn = (ledger: Ledger, goal: Goal): number | null => {
  const shelves = shelvesOf(ledger['goal-entries']);
  for (let index = shelves.length - 1; index >= 0; index -= 1) {
    const { month, shelf } = shelves[index];
    if (month < goal.startsOn.slice(0, 7)) {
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
