import { z } from 'zod';

import { LIMITS } from '../limits';
import { maxAmountOf } from '../money/currency';
import {
  amount,
  currency,
  day,
  fails,
  id,
  link,
  linkFields,
  optionalText,
  recordFields,
} from './fields';
import { exchangeSchema } from './rate';
import { amountLeft, guestName, type Split, splitsSchema } from './split';

type Paid = {
  amount: number;
  payerId: string | null;
  payerName: string | null;
  splits: Split[];
};

export const hasOnePayer = ({ payerId, payerName }: Paid): boolean =>
  Boolean(payerId) !== Boolean(payerName);

export const sharesAddUp = (cost: Paid): boolean =>
  cost.splits.every(row => row.mode !== 'exact') ||
  amountLeft(cost.amount, cost.splits) === 0;

/** Names a guest, or has equal or exact rows. */
export const usesGuests = ({ payerName, splits }: Paid): boolean =>
  Boolean(payerName) ||
  splits.some(row => row.name || row.mode === 'equal' || row.mode === 'exact');

export const costSchema = z
  .object({
    ...recordFields,
    amount,
    currency,
    date: day,
    category: optionalText(LIMITS.name),
    note: optionalText(LIMITS.note),
    /** Null when a guest paid. */
    payerId: id.nullable(),
    ...linkFields,
    splits: splitsSchema,
    source: z.enum(['manual', 'photo']).default('manual'),
    imagePath: z.string().max(LIMITS.label).nullable().default(null),
    /** Follows from the event's `settled`; the app asks the event. */
    locked: z.boolean().default(false),
    /** A rate corrected on this cost alone. */
    rate: exchangeSchema.nullable().default(null),
    /** Money that came back to the payer. Its positive `amount` counts negatively. */
    refund: z.boolean().default(false),
    /** The repeating cost that it is a payment of. */
    repeatingId: link,
    /** The guest who paid. */
    payerName: guestName,
  })
  .refine(
    cost => cost.amount <= maxAmountOf(cost.currency),
    fails('amountTooLarge', 'amount'),
  )
  .refine(hasOnePayer, fails('userOrGuest', 'payerName'))
  .refine(sharesAddUp, fails('splitsNotAmount', 'splits'));

export type Cost = z.infer<typeof costSchema>;
