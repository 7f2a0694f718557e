import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  dateTime,
  fails,
  link,
  linkFields,
  recordFields,
  requiredText,
} from './fields';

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
  /** Passed over by "Skip to today": neither done nor open. */
  skipped: z.boolean().default(false),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Task = z.infer<typeof taskSchema>;

export const isOpen = (task: Task): boolean => !task.doneAt && !task.skipped;
