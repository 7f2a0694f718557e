import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  amount,
  currency,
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

export const wishSchema = z.object({
  ...recordFields,
  title: requiredText(LIMITS.title),
  note: optionalText(LIMITS.note),
  estCost: amount.nullable().default(null),
  currency: currency.nullable().default(null),
  phase: z.enum(WISH_PHASES).default('idea'),
  sourceRef: refSchema.nullable().default(null),
  destRef: refSchema.nullable().default(null),
  approvedBy: link,
});

/** A link to an event or a project. */
export type Ref = z.infer<typeof refSchema>;
export type Wish = z.infer<typeof wishSchema>;
