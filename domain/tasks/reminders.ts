import { type Day, dayOf, localDay, localInstant } from '../dates/days';
import type { Recurrence, Task } from '../entities/task';
import type { Ledger } from '../ledger/table';
import { openTasks, seriesOf } from './outcome';
import { nextDayFrom, nextDays } from './recurrence';

export type PlannedReminder = { task: Task; at: number };

/** A routine keeps reminding this many times while the app stays closed. */
const REPEATS_AHEAD = 14;

/** The task's own day, then the routine's coming days, which have no record yet. */
const reminderDays = (
  due: Day,
  recurrence: Recurrence | null,
  today: Day,
): Day[] => {
  if (!recurrence) {
    return [due];
  }
  const next = nextDayFrom(due, recurrence, today);
  return [due, next, ...nextDays(next, recurrence, REPEATS_AHEAD - 1)];
};

/**
 * The reminders that should exist, soonest first: the next `limit`, and those already raised
 * for tasks still open. Times are the device's, so a reminder follows its owner abroad.
 */
export const planReminders = (
  tasks: Ledger['tasks'],
  now: number,
  limit: number,
): PlannedReminder[] => {
  const today = localDay(now);
  const open = openTasks(tasks);
  // Unchecking an old occurrence leaves a routine two open tasks. Only the last looks ahead.
  const lastOf = new Map(open.map(task => [seriesOf(task), task]));
  const all = open
    .flatMap(task => {
      const time = task.reminderTime;
      const rule = lastOf.get(seriesOf(task)) === task ? task.recurrence : null;
      return time
        ? reminderDays(dayOf(task.dueAt), rule, today).map(day => ({
            task,
            at: localInstant(day, time).getTime(),
          }))
        : [];
    })
    .sort((a, b) => a.at - b.at);
  return all.slice(0, all.filter(({ at }) => at <= now).length + limit);
};
