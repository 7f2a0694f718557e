import { type Day, dayOf } from '../dates/days';
import type { Task } from '../entities/task';
import { compare } from '../lists';

/**
 * `onTime` and `late` count for the completion rate, `overdue` and `missed` against it, the rest
 * not at all. An overdue task is still on the list; a missed one has given way to a later day.
 */
export type TaskOutcome =
  'onTime' | 'late' | 'skipped' | 'overdue' | 'missed' | 'open' | 'undated';

export const outcomeOf = (task: Task, today: Day): TaskOutcome => {
  if (task.undated) {
    return 'undated';
  }
  if (task.doneAt) {
    return dayOf(task.doneAt) > dayOf(task.dueAt) ? 'late' : 'onTime';
  }
  if (task.skipped) {
    return 'skipped';
  }
  if (task.missed) {
    return 'missed';
  }
  return dayOf(task.dueAt) < today ? 'overdue' : 'open';
};

export const byDue = (a: Task, b: Task): number =>
  compare(dayOf(a.dueAt), dayOf(b.dueAt)) ||
  compare(a.reminderTime ?? '24:00', b.reminderTime ?? '24:00') ||
  compare(a.title, b.title) ||
  compare(a.id, b.id);
