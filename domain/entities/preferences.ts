import { z } from 'zod';

import { LIMITS } from '../limits';
import { currency, recordFields, requiredText } from './fields';

/** Null stands for what the device's region says. */
export const preferencesSchema = z.object({
  ...recordFields,
  currency: currency.nullable().default(null),
  weekStart: z.number().int().min(0).max(6).nullable().default(null),
  /** The user's own categories as 1.1 keeps them. Each becomes a record of `categories`. */
  categories: z
    .array(requiredText(LIMITS.name))
    .max(LIMITS.categories)
    .default([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
