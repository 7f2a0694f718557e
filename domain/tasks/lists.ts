import { remember } from '../remember';
import {
  addMonths,
  type Day,
  dayOf,
  type DayRange,
  isWithin,
  monthOf,
} from '../dates/days';
import { isFinished, type Task } from '../entities/task';
import { findRecord } from '../ledger/table';
import { compare } from '../lists';
import { scheduledDay, seriesOf } from './occurrence';
import { byDue } from './outcome';
import { pendingByRoutine, type RoutineDay } from './routines';
import {
  closedAround,
  type ClosedTasks,
  openOf,
  since,
  type Tasks,
} from './stored';

/** A routine lists its first day that is still to do. A second shows only if it has come, or was moved. */
const listedOf = (days: readonly RoutineDay[], today: Day): Task[] =>
  days
    .filter(({ outcome }) => outcome !== 'missed')
    .filter(
      ({ day, stored }, index) =>
        index === 0 || day <= today || (stored && scheduledDay(stored) !== day),
    )
    .map(({ task }) => task());

/** What is still to do, soonest first. */
export const openTasks = (tasks: Tasks, today: Day): Task[] =>
  [...pendingByRoutine(tasks, today).values()]
    .flatMap(days => listedOf(days, today))
    .concat(openOf(tasks).single)
    .sort(byDue);

export type OpenGroup = 'today' | 'upcoming' | 'anytime';

/** Overdue tasks are among today's. */
export const groupOf = (task: Task, today: Day): OpenGroup => {
  if (task.undated) {
    return 'anytime';
  }
  return dayOf(task.dueAt) <= today ? 'today' : 'upcoming';
};

/** What is due, with what was due lately and done today, so that a checked row stays in its place. */
export const agendaOf = (tasks: Tasks, today: Day): Task[] => {
  const lately = since(`${addMonths(monthOf(today), -1)}-01`);
  const doneToday = closedAround(tasks, lately).flatMap(closed =>
    closed.tasks.filter(({ doneAt }) => doneAt?.startsWith(today)),
  );
  return [...openTasks(tasks, today), ...doneToday]
    .filter(task => groupOf(task, today) === 'today')
    .sort(byDue);
};

/** How many days a task's routine has missed since the user last attended to it. */
export const daysBehind = (tasks: Tasks, today: Day, task: Task): number =>
  (pendingByRoutine(tasks, today).get(seriesOf(task) ?? '') ?? []).filter(
    ({ outcome }) => outcome === 'missed',
  ).length;

/** Every task that was due in a range, with the days that routines have missed, in no set order. */
export const tasksDueWithin = (
  tasks: Tasks,
  today: Day,
  range: DayRange,
  seriesId?: string,
): Task[] => {
  const missed = Array.from(pendingByRoutine(tasks, today))
    .flatMap(([id, days]) => (!seriesId || id === seriesId ? days : []))
    .filter(({ outcome, day }) => outcome === 'missed' && isWithin(day, range))
    .map(({ task }) => task());
  return closedAround(tasks, range)
    .flatMap(closed => closed.tasks)
    .concat(missed, openTasks(tasks, today))
    .filter(
      task =>
        isWithin(dayOf(task.dueAt), range) &&
        (!seriesId || seriesOf(task) === seriesId),
    );
};

/** A task as it stands. A routine's day may have no record yet, or one that does not say it was missed. */
export const findTask = (
  tasks: Tasks,
  today: Day,
  id: string | undefined,
): Task | undefined => {
  const hasId = (task: Task): boolean => task.id === id;
  const listed = id ? openTasks(tasks, today).find(hasId) : undefined;
  if (listed || !id) {
    return listed;
  }
  const stored = findRecord(tasks, id);
  const day = [...pendingByRoutine(tasks, today).values()]
    .flat()
    .find(other => (stored ? other.stored === stored : hasId(other.task())));
  return day ? day.task() : stored;
};

const closedAt = (task: Task): string => task.doneAt ?? task.dueAt;

const latestFirst = (a: Task, b: Task): number =>
  compare(closedAt(b), closedAt(a)) || byDue(b, a);

const finishedIn = remember(({ tasks }: ClosedTasks) =>
  tasks.filter(isFinished).sort(latestFirst),
);

/** The `count` tasks that were done or skipped last. */
export const closedTasks = (tasks: Tasks, count: number): Task[] =>
  closedAround(tasks).reduceRight<Task[]>((kept, closed) => {
    const rows = finishedIn(closed);
    const isAllOlder =
      rows.length === 0 ||
      (kept.length === count && latestFirst(kept[count - 1], rows[0]) < 0);
    return isAllOlder
      ? kept
      : [...kept, ...rows].sort(latestFirst).slice(0, count);
  }, []);

/** What is done, skipped or still to do, in no set order. Reads all history. */
export const listedTasks = (tasks: Tasks, today: Day): Task[] =>
  closedAround(tasks).flatMap(finishedIn).concat(openTasks(tasks, today));
