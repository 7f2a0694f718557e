import { z } from 'zod';

import { maxAmountOf } from '../money/currency';
import { costSchema, hasOnePayer, sharesAddUp } from './cost';
import { day, fails, recordFields } from './fields';
import { recurrenceSchema } from './task';

/** What each of its costs is given. A period row spreads each one up to the next. */
export const repeatedFields = z.object(costSchema.shape).pick({
  amount: true,
  currency: true,
  category: true,
  note: true,
  payerId: true,
  payerName: true,
  projectId: true,
  splits: true,
  refund: true,
}).shape;

/** What is paid, and when. */
export const termsSchema = z.object({
  ...repeatedFields,
  recurrence: recurrenceSchema,
  startsOn: day,
  endsOn: day.nullable().default(null),
  paused: z.boolean().default(false),
  /** Each payment goes to its month's Household. */
  household: z.boolean().default(false),
});

export const repeatingCostSchema = z
  .object({
    ...recordFields,
    ...termsSchema.shape,
    /** The terms before each change, oldest first, with the last day on which they held. */
    pastTerms: z.array(termsSchema.extend({ until: day })).default([]),
  })
  .refine(
    terms => terms.amount <= maxAmountOf(terms.currency),
    fails('amountTooLarge', 'amount'),
  )
  .refine(hasOnePayer, fails('userOrGuest', 'payerName'))
  .refine(sharesAddUp, fails('splitsNotAmount', 'splits'))
  .refine(
    // One that is ended before its turn has a past, and may end before its next start.
    ({ startsOn, endsOn, pastTerms }) =>
      !endsOn || endsOn >= startsOn || pastTerms.length > 0,
    fails('endBeforeStart', 'endsOn'),
  );

export type Terms = z.infer<typeof termsSchema>;
export type RepeatingCost = z.infer<typeof repeatingCostSchema>;
