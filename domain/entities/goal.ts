import { z } from 'zod';

import { LIMITS } from '../limits';
import { CURRENCIES, maxAmountOf } from '../money/currency';
import { EVENT_KINDS } from './event';
import {
  currency,
  day,
  fails,
  id,
  optionalText,
  recordFields,
  requiredText,
} from './fields';

export const GOAL_KINDS = ['spend', 'events', 'tasks', 'checkIn'] as const;
export const GOAL_PERIODS = ['day', 'week', 'month', 'year', 'once'] as const;

const name = z.string().max(LIMITS.name);

const filter = z.object({
  category: name.nullish(),
  tag: name.nullish(),
  eventKind: z.enum(EVENT_KINDS).nullish(),
  eventId: id.nullish(),
  projectId: id.nullish(),
  seriesId: id.nullish(),
});

/** The cap of the currency with the most minor units. A form checks that of the goal's own. */
const MOST_VALUE = Math.max(...CURRENCIES.map(maxAmountOf));

export const goalSchema = z
  .object({
    ...recordFields,
    title: requiredText(LIMITS.title),
    kind: z.enum(GOAL_KINDS),
    period: z.enum(GOAL_PERIODS),
    startsOn: day,
    endsOn: day.nullable().default(null),
    filter: filter.default({}),
    /** Earlier filters, oldest first. Each holds for the periods that ended before it was replaced. */
    pastFilters: z
      .array(
        filter.extend({
          replacedOn: day,
          /** The names that `category` stood for, once a renaming or merging has changed them. */
          categoryNames: z.array(name).max(1_000).nullish(),
        }),
      )
      .max(1_000)
      .default([]),
    /** With a currency, targets and check-ins are in its minor units. */
    currency: currency.nullable().default(null),
    unit: name.nullable().default(null),
    targets: z
      .array(z.object({ from: day, value: z.number().min(0).max(MOST_VALUE) }))
      .min(1)
      .max(1_000),
    archived: z.boolean().default(false),
    /** Each time in the archive: the day it went in, and the day it came out. */
    pauses: z
      .array(z.object({ from: day, to: day.nullable().default(null) }))
      .max(1_000)
      .default([]),
  })
  .refine(
    goal => goal.kind === 'spend' || goal.targets.every(({ value }) => value),
    fails('amountNotPositive', 'targets'),
  )
  .refine(
    goal => !goal.endsOn || goal.endsOn >= goal.startsOn,
    fails('endBeforeStart', 'endsOn'),
  );

export const goalEntrySchema = z.object({
  ...recordFields,
  goalId: id,
  date: day,
  value: z.number().min(-MOST_VALUE).max(MOST_VALUE),
  note: optionalText(LIMITS.note),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalEntry = z.infer<typeof goalEntrySchema>;
