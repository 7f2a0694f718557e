import { v5 as uuidFrom } from 'uuid';

import { type Day, dayOf, timeOf } from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import { LIMITS } from '../limits';
import { compare } from '../lists';
import { isDerivedStamp } from '../sync/stamps';
import { dueAtOn, nextDay } from './recurrence';

const NAMESPACE = '6f1d0c52-8a47-4b3e-9c15-2e7a90d4b8f3';

/** The routine that a task belongs to. The first occurrence names it. */
export const seriesOf = (task: Task): string | null =>
  task.seriesId ?? (task.recurrence ? task.id : null);

/** The day from which the next occurrence is counted. Moving a task leaves it alone. */
export const scheduledDay = (task: Task): Day =>
  task.scheduledOn ?? dayOf(task.dueAt);

/** In the order of their routine. On one day, what is open comes last. */
export const bySchedule = (a: Task, b: Task): number =>
  compare(scheduledDay(a), scheduledDay(b)) ||
  Number(isOpen(a)) - Number(isOpen(b)) ||
  compare(a.id, b.id);

/** An occurrence that the app made has a stamp from 1970 until the user changes it. */
export const isUntouched = (task: Task): boolean =>
  task.previousId !== null && isDerivedStamp(Date.parse(task.updatedAt));

/** Every device gives one day of a routine the same id. */
export const occurrenceId = (seriesId: string, day: Day): string =>
  uuidFrom(`${seriesId}/${day}`, NAMESPACE);

/** The open occurrence that a routine has on a day after `previous`. */
export const occurrenceOn = (previous: Task, day: Day): Task => {
  const seriesId = previous.seriesId ?? previous.id;
  return {
    ...previous,
    id: occurrenceId(previous.scheduleId ?? seriesId, day),
    updatedAt: new Date(0).toISOString(),
    dueAt: dueAtOn(day, timeOf(previous.dueAt)),
    scheduledOn: day,
    doneAt: null,
    skipped: false,
    missed: false,
    ended: false,
    undated: false,
    seriesId,
    previousId: previous.id,
  };
};

/** The day of the occurrence after a task, if there is one. */
export const dayAfter = (task: Task): Day | null => {
  const day = task.recurrence && nextDay(scheduledDay(task), task.recurrence);
  return day && Number(day.slice(0, 4)) <= LIMITS.lastYear ? day : null;
};

export const successorOf = (task: Task): Task | null => {
  const day = dayAfter(task);
  return day ? occurrenceOn(task, day) : null;
};
