import { z } from 'zod';

import { LIMITS } from '../limits';
import { maxAmountOf } from '../money/currency';
import {
  amount,
  currency,
  fails,
  id,
  link,
  optionalText,
  recordFields,
  requiredText,
} from './fields';

export const WISH_PHASES = [
  'idea',
  'proposed',
  'approved',
  'planned',
  'done',
] as const;

const refSchema = z.object({ type: z.enum(['event', 'project']), id });

export const wishSchema = z
  .object({
    ...recordFields,
    title: requiredText(LIMITS.title),
    note: optionalText(LIMITS.note),
    estCost: amount.nullable().default(null),
    currency: currency.nullable().default(null),
    phase: z.enum(WISH_PHASES).default('idea'),
    sourceRef: refSchema.nullable().default(null),
    destRef: refSchema.nullable().default(null),
    approvedBy: link,
    /** The partner sent it back to Idea. The server sets it. */
    rejected: z.boolean().default(false),
  })
  .refine(
    wish => (wish.estCost ?? 0) <= maxAmountOf(wish.currency),
    fails('amountTooLarge', 'estCost'),
  );

/** A link to an event or a project. */
export type Ref = z.infer<typeof refSchema>;
export type Wish = z.infer<typeof wishSchema>;
