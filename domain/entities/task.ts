import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  dateTime,
  day,
  fails,
  link,
  linkFields,
  optionalText,
  recordFields,
  requiredText,
} from './fields';

/** A yearly rule is stored as `monthly`, with an interval of 12. */
export const recurrenceSchema = z
  .object({
    type: z.enum(['daily', 'weekly', 'monthly', 'everyNDays']),
    interval: z.number().int().min(1).max(999).default(1),
    weekdays: z.array(z.number().int().min(0).max(6)).max(7).default([]),
    monthDay: z.number().int().min(0).max(31).nullable().default(null),
  })
  .refine(
    rule => rule.type !== 'weekly' || rule.weekdays.length > 0,
    fails('weekdaysRequired', 'weekdays'),
  )
  .refine(
    rule => rule.type !== 'monthly' || Boolean(rule.monthDay),
    fails('monthDayRequired', 'monthDay'),
  );

export const taskSchema = z.object({
  ...recordFields,
  title: requiredText(LIMITS.title),
  dueAt: dateTime,
  recurrence: recurrenceSchema.nullable().default(null),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, fails('badTime'))
    .nullable()
    .default(null),
  doneAt: dateTime.nullable().default(null),
  ...linkFields,
  /** Shared by the occurrences of one routine. */
  seriesId: link,
  /** The occurrence that this one was spawned from. */
  previousId: link,
  /** Passed over on purpose. `doneAt` beats it. */
  skipped: z.boolean().default(false),
  /** Still to do when its routine went on to a later day. `doneAt` and `skipped` beat it. */
  missed: z.boolean().default(false),
  /** Its routine was ended before its turn, so it is shown nowhere. It is `skipped` too. */
  ended: z.boolean().default(false),
  /** The day that its routine gave it, wherever it was moved since. Null stands for the day of `dueAt`. */
  scheduledOn: day.nullable().default(null),
  /** The occurrence that last moved the schedule back. Later ids derive from it, as their days may have had one. */
  scheduleId: link,
  /** Has no day and is never overdue. `dueAt` then only files it. */
  undated: z.boolean().default(false),
  note: optionalText(LIMITS.note),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Task = z.infer<typeof taskSchema>;

/** Done or skipped. */
export const isFinished = (task: Task): boolean =>
  Boolean(task.doneAt) || task.skipped;

export const isOpen = (task: Task): boolean =>
  !isFinished(task) && !task.missed;
