import { v5 as uuidFrom } from 'uuid';

import {
  addMonths,
  type DateTime,
  type Day,
  dayOf,
  monthOf,
  timeOf,
} from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import { findRecord, type Ledger } from '../ledger/table';
import { LIMITS } from '../limits';
import { isUntouched, seriesOf } from './outcome';
import { dueAtOn, nextDay, nextDayFrom } from './recurrence';

type Tasks = Ledger['tasks'];

/** `derived` marks an untouched successor, whose stamp counts up from 1970. */
export type TaskWrite = { task: Task; derived: boolean };

const SUCCESSOR_NAMESPACE = '6f1d0c52-8a47-4b3e-9c15-2e7a90d4b8f3';

/** Two phones that check the same task make the same successor. */
export const successorId = (id: string): string =>
  uuidFrom(id, SUCCESSOR_NAMESPACE);

/** The occurrence after a task, on the day `earliest` or later. */
export const successorOf = (task: Task, earliest?: Day): Task | null => {
  if (!task.recurrence) {
    return null;
  }
  const due = dayOf(task.dueAt);
  const day = earliest
    ? nextDayFrom(due, task.recurrence, earliest)
    : nextDay(due, task.recurrence);
  return Number(day.slice(0, 4)) > LIMITS.lastYear
    ? null
    : {
        ...task,
        id: successorId(task.id),
        dueAt: dueAtOn(day, timeOf(task.dueAt)),
        doneAt: null,
        skipped: false,
        seriesId: seriesOf(task),
        previousId: task.id,
      };
};

/** Looks among the open tasks and from a month before the task on, never through all history. */
const storedSuccessor = (tasks: Tasks, task: Task): Task | undefined => {
  const from = addMonths(monthOf(task.dueAt), -1);
  const near = Object.entries(tasks).filter(
    ([key]) => key >= from || key.endsWith(':open'),
  );
  return findRecord(Object.fromEntries(near), successorId(task.id));
};

/** Writes a task's successor, or withdraws it. One that the user has touched is left alone. */
const succeed = (tasks: Tasks, task: Task, next: Task | null): TaskWrite[] => {
  const stored = storedSuccessor(tasks, task);
  if (stored && !isUntouched(stored)) {
    return [];
  }
  // A deletion would be stamped now, and no successor from 1970 could ever replace it.
  const successor = next ?? (stored && { ...stored, skipped: true });
  return successor ? [{ task: successor, derived: true }] : [];
};

const edit = (task: Task, fields: Partial<Task>): TaskWrite => ({
  task: { ...task, seriesId: seriesOf(task), ...fields },
  derived: false,
});

export const check = (
  tasks: Tasks,
  task: Task,
  doneAt: DateTime,
): TaskWrite[] => [
  edit(task, { doneAt, skipped: false }),
  ...succeed(tasks, task, successorOf(task)),
];

/** Deletes nothing: an untouched successor is hidden for as long as the task is open. */
export const uncheck = (task: Task): TaskWrite[] => [
  edit(task, { doneAt: null, skipped: false }),
];

/** Passes over an overdue routine's missed days, to its first from today on. */
export const skipToToday = (
  tasks: Tasks,
  task: Task,
  today: Day,
): TaskWrite[] => [
  edit(task, { skipped: true }),
  ...succeed(tasks, task, successorOf(task, today)),
];

/** Deleting a routine's open task ends it, so the successor that it hides must go first. */
export const beforeDeleting = (tasks: Tasks, task: Task): TaskWrite[] =>
  isOpen(task) ? succeed(tasks, task, null) : [];
