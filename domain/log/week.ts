import { addDays, type Day, type DayRange, oneDay } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Recurrence, Task } from '../entities/task';
import { tripOn } from '../events/list';
import {
  checkInDayProblem,
  checkInsWithin,
  offeredCheckIn,
} from '../goals/checkIn';
import { tidy } from '../goals/counting';
import { isBudget } from '../goals/dates';
import { goalsOf } from '../goals/overview';
import { targetFor } from '../goals/terms';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumBy } from '../lists';
import { daysOf } from '../reports/period';
import { agendaOf } from '../tasks/lists';
import { seriesOf } from '../tasks/occurrence';
import {
  type RoutineDay,
  routineDays,
  runningRoutines,
} from '../tasks/routines';
import { type GoalProgress, progressOf } from './progress';
import { monthlyLimit } from './spending';

/** `partly`: a check-in short of the day's target. `free`: a day that may take one. `off`: nothing can be ticked. */
export type HabitDayState =
  'done' | 'partly' | 'skipped' | 'missed' | 'due' | 'free' | 'off';

export type HabitDay = { day: Day; state: HabitDayState };

/** What the user ticks: a routine with its goal, if it has one, or a goal that takes check-ins. */
export type Habit = {
  id: string;
  title: string;
  cells: HabitDay[];
  /** What one tap checks in. Without it, the tap asks. */
  offered: number | null;
  /** An earlier day of its routine still waits to be done. */
  isOverdue: boolean;
} & (
  | { routine: Task; progress: GoalProgress | null }
  | { routine: null; progress: GoalProgress }
);

/** Each task, routine and goal is in one of these only. */
export type Week = {
  tasks: Task[];
  habits: Habit[];
  /** The goals that count costs, events or tasks by themselves. */
  goals: GoalProgress[];
};

/** The seven days that end today, so that yesterday can be ticked on any weekday. */
const weekTo = (today: Day): DayRange => ({
  from: addDays(today, -6),
  to: today,
});

/** Of a day's occurrences, one that is still to do comes first. */
export const dueOn = (
  days: readonly RoutineDay[],
  day: Day,
): RoutineDay | undefined => {
  const own = days.filter(each => each.day === day);
  return (
    own.find(({ state }) => !['done', 'skipped'].includes(state)) ?? own[0]
  );
};

const comesWeekly = ({ type, interval }: Recurrence): boolean =>
  type !== 'monthly' && interval <= (type === 'weekly' ? 1 : 7);

const routineCells = (days: readonly RoutineDay[], week: Day[]): HabitDay[] =>
  week.map(day => {
    const state = dueOn(days, day)?.state ?? 'off';
    return { day, state: state === 'toCome' ? 'due' : state };
  });

const checkInCells = (ledger: Ledger, goal: Goal, today: Day): HabitDay[] => {
  const entries = checkInsWithin(ledger, goal, weekTo(today));
  const isDaily = goal.period === 'day';
  const stateOn = (day: Day): HabitDayState => {
    const own = entries.filter(({ date }) => date === day);
    const sum = tidy(sumBy(own, ({ value }) => value));
    if (own.length > 0) {
      const target = targetFor(goal.targets, oneDay(day));
      return (isDaily ? sum >= target : sum > 0) ? 'done' : 'partly';
    }
    if (checkInDayProblem(goal, day, today)) {
      return 'off';
    }
    if (!isDaily || day < goal.startsOn) {
      return 'free';
    }
    return day === today ? 'due' : 'missed';
  };
  return daysOf(weekTo(today)).map(day => ({ day, state: stateOn(day) }));
};

/** Less those that lead Log: a trip's budget, and otherwise the monthly limit. */
const activeGoals = (ledger: Ledger, viewer: Viewer): GoalProgress[] => {
  const leading =
    !tripOn(ledger.events, viewer.today) && monthlyLimit(ledger, viewer);
  return goalsOf(ledger.goals)
    .filter(goal => !isBudget(goal))
    .flatMap(goal => progressOf(ledger, viewer, goal) ?? [])
    .filter(progress => progress !== leading);
};

/** Reads the last seven days and each goal's current period, and no history. */
export const weekOf = (ledger: Ledger, viewer: Viewer): Week => {
  const { today } = viewer;
  const range = weekTo(today);
  const week = daysOf(range);
  const active = activeGoals(ledger, viewer);
  const seriesIn = ({ goal }: GoalProgress): string | null =>
    (goal.kind === 'tasks' && goal.filter.seriesId) || null;

  const routines = runningRoutines(ledger.tasks).flatMap(
    ({ seriesId, latest }): Habit | [] => {
      const progress = active.find(each => seriesIn(each) === seriesId) ?? null;
      const days =
        progress || (latest.recurrence && comesWeekly(latest.recurrence))
          ? routineDays(ledger.tasks, today, seriesId, range)
          : [];
      if (days.length === 0) {
        return [];
      }
      return {
        id: seriesId,
        title: latest.title,
        cells: routineCells(days, week),
        offered: null,
        isOverdue: days.some(({ outcome }) => outcome === 'overdue'),
        routine: latest,
        progress,
      };
    },
  );
  const checkIns = active
    .filter(({ goal }) => goal.kind === 'checkIn')
    .map((progress): Habit => ({
      id: progress.goal.id,
      title: progress.goal.title,
      cells: checkInCells(ledger, progress.goal, today),
      offered: offeredCheckIn(ledger, progress.goal),
      isOverdue: false,
      routine: null,
      progress,
    }));

  const inGrid = new Set<string | null>(routines.map(({ id }) => id));
  const tasks = agendaOf(ledger.tasks, today).filter(
    task => !inGrid.has(seriesOf(task)),
  );
  const shown = new Set([
    ...inGrid,
    ...tasks.flatMap(task => seriesOf(task) ?? []),
  ]);
  return {
    tasks,
    habits: [...routines, ...checkIns],
    goals: active.filter(
      each => each.goal.kind !== 'checkIn' && !shown.has(seriesIn(each)),
    ),
  };
};
