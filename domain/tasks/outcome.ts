import { type Day, dayOf } from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import {
  type Ledger,
  recordsIn,
  remember,
  type Shelf,
  shelvesOf,
} from '../ledger/table';

type Tasks = Ledger['tasks'];

/** `onTime` and `late` count for the completion rate, `overdue` against it, the rest not at all. */
export type Outcome = 'onTime' | 'late' | 'skipped' | 'overdue' | 'open';

export const outcomeOf = (task: Task, today: Day): Outcome => {
  if (task.doneAt) {
    return dayOf(task.doneAt) > dayOf(task.dueAt) ? 'late' : 'onTime';
  }
  if (task.skipped) {
    return 'skipped';
  }
  return dayOf(task.dueAt) < today ? 'overdue' : 'open';
};

/** A successor's stamp counts up from 1970 until the user changes it. */
export const isUntouched = (task: Task): boolean =>
  task.previousId !== null && task.updatedAt < '1971';

/** An untouched successor whose routine ended before its turn came. */
const isWithdrawn = (task: Task): boolean => task.skipped && isUntouched(task);

/** The routine that a task belongs to. The first occurrence names it. */
export const seriesOf = (task: Task): string | null =>
  task.seriesId ?? (task.recurrence ? task.id : null);

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const byDue = (a: Task, b: Task): number =>
  compare(dayOf(a.dueAt), dayOf(b.dueAt)) ||
  compare(a.reminderTime ?? '24:00', b.reminderTime ?? '24:00') ||
  compare(a.title, b.title) ||
  compare(a.id, b.id);

/** Open tasks, soonest first. An untouched successor is hidden while its predecessor is open. */
export const openTasks = remember((tasks: Tasks): readonly Task[] => {
  const open = recordsIn(tasks, { kinds: ['open'] });
  const ids = new Set<string | null>(open.map(task => task.id));
  return open
    .filter(task => !(isUntouched(task) && ids.has(task.previousId)))
    .sort(byDue);
});

const visibleIds = remember(
  (tasks: Tasks) => new Set(openTasks(tasks).map(task => task.id)),
);

/** A hidden task belongs in no list, count or export. */
export const isVisible = (tasks: Tasks, task: Task): boolean =>
  isOpen(task) ? visibleIds(tasks).has(task.id) : !isWithdrawn(task);

/** The done and skipped tasks of one shelf. */
export const closedOn = remember((shelf: Shelf<Task>): readonly Task[] =>
  shelf.rows.filter(task => !isOpen(task) && !isWithdrawn(task)),
);

/** Every task that the user can see, in no set order. Reads every shelf. */
export const visibleTasks = remember((tasks: Tasks): readonly Task[] => [
  ...shelvesOf(tasks).flatMap(({ shelf }) => closedOn(shelf)),
  ...openTasks(tasks),
]);

export type Routine = {
  seriesId: string;
  /** The last occurrence, whose title and recurrence stand for the routine. */
  latest: Task;
  /** Oldest first. */
  occurrences: readonly Task[];
  /** Nothing is left to do. */
  ended: boolean;
};

/** Every routine, running ones first, then by title. Reads every shelf. */
export const routinesOf = remember((tasks: Tasks): readonly Routine[] => {
  const groups = new Map<string, Task[]>();
  for (const task of visibleTasks(tasks)) {
    const seriesId = seriesOf(task);
    if (seriesId) {
      const group = groups.get(seriesId) ?? [];
      groups.set(seriesId, group);
      group.push(task);
    }
  }
  return Array.from(groups, ([seriesId, occurrences]) => ({
    seriesId,
    occurrences: occurrences.sort((a, b) => compare(a.dueAt, b.dueAt)),
    latest: occurrences[occurrences.length - 1],
    ended: !occurrences.some(isOpen),
  })).sort(
    (a, b) =>
      Number(a.ended) - Number(b.ended) ||
      compare(a.latest.title, b.latest.title),
  );
});
