import { z } from 'zod';

import type { Day } from '../dates/days';
import { amount, currency, day } from '../entities/fields';
import { LIMITS } from '../limits';
import { maxAmountOf } from '../money/currency';

/** What the phone knows that a receipt may not say. */
export type ReceiptHints = { currency?: string; locale?: string; today: Day };

const orNull = <T extends z.ZodType>(field: T): z.ZodCatch<z.ZodNullable<T>> =>
  field.nullable().catch(null);

/** Turns each field that a cost could not hold into null. */
export const receiptDraftSchema = z
  .object({
    amount: orNull(amount),
    currency: orNull(currency),
    date: orNull(day),
    category: orNull(z.string().trim().min(1).max(LIMITS.name)),
    note: orNull(z.string().trim().min(1).max(LIMITS.label)),
  })
  .overwrite(draft =>
    (draft.amount ?? 0) > maxAmountOf(draft.currency)
      ? { ...draft, amount: null }
      : draft,
  );

/** The fields read from a receipt, each null where unsure. */
export type ReceiptDraft = z.infer<typeof receiptDraftSchema>;
