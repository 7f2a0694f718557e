import { addDays, type Day, monthRange } from '../dates/days';
import { recentReportOf } from '../goals/overview';
import { type StreakLength, streakLengths } from '../goals/streaks';
import { type Ledger, monthsWithRecords, recordsById } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { ALL_TIME } from '../reports/period';
import { routineDays } from '../tasks/routines';
import type { Work } from '../work';
import { rememberByGoal } from './progress';
import type { Habit, Week } from './week';

/** The days done since the last missed one. It reads back only that far. */
const routineStreak = (
  { tasks }: Ledger,
  today: Day,
  seriesId: string,
): number => {
  let count = 0;
  let to = today;
  for (const month of monthsWithRecords(tasks, {
    range: { ...ALL_TIME, to },
  }).reverse()) {
    const { from } = monthRange(month);
    const days = routineDays(tasks, today, seriesId, { from, to });
    for (const { state, stored } of days.reverse()) {
      count += Number(state === 'done');
      if (state === 'missed' || stored?.id === seriesId) {
        return count;
      }
    }
    to = addDays(from, -1);
  }
  return count;
};

const goalStreak = rememberByGoal((ledger, viewer, goal): StreakLength =>
  goal.period === 'once'
    ? { count: 0, isLeast: false }
    : streakLengths(recentReportOf(ledger, goal, viewer).periods).current,
);

/** A habit's streak is its goal's, so that both say the same. Without one it is the routine's days in a row. */
const streakOf = (
  ledger: Ledger,
  viewer: Viewer,
  { id, progress }: Pick<Habit, 'id' | 'progress'>,
): StreakLength => {
  const goal = progress && recordsById(ledger.goals).get(progress.goal.id);
  return goal
    ? goalStreak(ledger, viewer, goal)
    : { count: routineStreak(ledger, viewer.today, id), isLeast: false };
};

/** The current streak of each habit and goal, by its id. */
export function* streaksOf(
  ledger: Ledger,
  viewer: Viewer,
  { habits, goals }: Pick<Week, 'habits' | 'goals'>,
): Work<Map<string, StreakLength>> {
  const all = [
    ...habits,
    ...goals.map(progress => ({ id: progress.goal.id, progress })),
  ];
  const streaks = new Map<string, StreakLength>();
  for (const each of all) {
    streaks.set(each.id, streakOf(ledger, viewer, each));
    yield streaks.size / all.length;
  }
  return streaks;
}
