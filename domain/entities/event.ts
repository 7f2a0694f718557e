import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  dateTime,
  fails,
  id,
  link,
  optionalText,
  recordFields,
  requiredText,
} from './fields';
import { exchangeSchema } from './rate';

export const EVENT_KINDS = ['date', 'trip', 'other'] as const;

export const eventSchema = z
  .object({
    ...recordFields,
    sharedWith: z.array(id).max(1).default([]),
    title: requiredText(LIMITS.title),
    kind: z.enum(EVENT_KINDS).default('other'),
    startAt: dateTime,
    endAt: dateTime,
    place: optionalText(LIMITS.label),
    rating: z.number().int().min(1).max(5).nullable().default(null),
    tags: z.array(requiredText(LIMITS.name)).max(LIMITS.tags).default([]),
    dimensions: z
      .array(
        z.object({
          key: requiredText(LIMITS.name),
          value: z.string().max(LIMITS.label),
        }),
      )
      .max(LIMITS.dimensions)
      .default([]),
    projectId: link,
    settled: z.boolean().default(false),
    rates: z.array(exchangeSchema).max(20).default([]),
    /** Whom it was shared with until an unlinking. The server sets it, and it is never shared again. */
    formerPartnerId: link,
    /** The former partner's event that this is the user's copy of. */
    copyOf: link,
    /** Holds a couple's everyday costs of one month, and is no outing. It never changes. */
    household: z.boolean().default(false),
    note: optionalText(LIMITS.note),
    /** Its photos. The first stands for it in lists. */
    imagePaths: z
      .array(z.string().regex(/^[\w-]{1,100}$/))
      .max(LIMITS.photos)
      .default([]),
  })
  .refine(
    event => !(Date.parse(event.endAt) < Date.parse(event.startAt)),
    fails('endBeforeStart', 'endAt'),
  );

export type LifeEvent = z.infer<typeof eventSchema>;

export const isOuting = (event: LifeEvent): boolean => !event.household;

export type EventKind = LifeEvent['kind'];
