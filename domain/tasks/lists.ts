import { addMonths, type Day, dayOf, monthOf } from '../dates/days';
import type { Task } from '../entities/task';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';
import { byDue, closedOn, openTasks } from './outcome';

type Tasks = Ledger['tasks'];

/** Today's and overdue tasks that are still open. */
export const dueTasks = (tasks: Tasks, today: Day): Task[] =>
  openTasks(tasks).filter(task => dayOf(task.dueAt) <= today);

export const upcomingTasks = (tasks: Tasks, today: Day): Task[] =>
  openTasks(tasks).filter(task => dayOf(task.dueAt) > today);

/** What is due, with what was due lately and done today, so that a checked row stays in its place. */
export const agendaOf = (tasks: Tasks, today: Day): Task[] => {
  const from = addMonths(monthOf(today), -1);
  const doneToday = shelvesOf(tasks)
    .filter(({ month }) => month >= from)
    .flatMap(({ shelf }) => closedOn(shelf))
    .filter(
      ({ doneAt, dueAt }) =>
        doneAt && dayOf(doneAt) === today && dayOf(dueAt) <= today,
    );
  return [...dueTasks(tasks, today), ...doneToday].sort(byDue);
};

const closedAt = (task: Task): string => task.doneAt ?? task.dueAt;

const latestFirst = (a: Task, b: Task): number =>
  Number(closedAt(a) < closedAt(b)) - Number(closedAt(a) > closedAt(b)) ||
  byDue(b, a);

const latestOn = remember((shelf: Shelf<Task>) =>
  [...closedOn(shelf)].sort(latestFirst),
);

/** The `count` tasks that were done or skipped last. */
export const closedTasks = (tasks: Tasks, count: number): Task[] =>
  shelvesOf(tasks).reduceRight<Task[]>((kept, { shelf }) => {
    const rows = latestOn(shelf);
    const isAllOlder =
      rows.length === 0 ||
      (kept.length === count && latestFirst(kept[count - 1], rows[0]) < 0);
    return isAllOlder
      ? kept
      : [...kept, ...rows].sort(latestFirst).slice(0, count);
  }, []);
