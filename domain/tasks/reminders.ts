import { addDays, dayOf, localDay, localInstant } from '../dates/days';
import type { Task } from '../entities/task';
import { pendingDays } from './routines';
import { openOf, type Tasks } from './stored';

export type PlannedReminder = { task: Task; at: number };

/** A routine keeps reminding this many times, for up to a year, while the app stays closed. */
const REPEATS_AHEAD = 14;
const DAYS_AHEAD = 366;

/**
 * The reminders that should exist, soonest first: the next `limit`, and those already raised
 * for tasks still open. Times are the device's, so a reminder follows its owner abroad.
 */
export const planReminders = (
  tasks: Tasks,
  now: number,
  limit: number,
): PlannedReminder[] => {
  const today = localDay(now);
  const { single, routines } = openOf(tasks);
  const all = [...routines.values()]
    .filter(({ records }) => records.some(task => task.reminderTime))
    .flatMap(latest =>
      pendingDays(latest, today, addDays(today, DAYS_AHEAD))
        .filter(({ outcome }) => outcome !== 'missed')
        .slice(0, 1 + REPEATS_AHEAD)
        .map(({ task }) => task()),
    )
    .concat(single)
    .flatMap(task =>
      task.reminderTime && !task.undated
        ? {
            task,
            at: localInstant(dayOf(task.dueAt), task.reminderTime).getTime(),
          }
        : [],
    )
    .sort((a, b) => a.at - b.at);
  return all.slice(0, all.filter(({ at }) => at <= now).length + limit);
};
