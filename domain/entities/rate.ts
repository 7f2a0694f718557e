import { z } from 'zod';

import { LIMITS } from '../limits';
import { currency, day, fails, recordFields } from './fields';

/** One whole unit of `from` is worth `rate` whole units of `to`. It serves both ways. */
export const exchangeSchema = z.object({
  from: currency,
  to: currency,
  rate: z.number().positive(fails('rateNotPositive')).max(LIMITS.rate),
});

/** One of a user's own rates, which holds from its `date` until their next for the two currencies. */
export const rateSchema = z
  .object({ ...recordFields, ...exchangeSchema.shape, date: day })
  .refine(({ from, to }) => from !== to, fails('sameCurrency', 'to'));

export type Exchange = z.infer<typeof exchangeSchema>;
export type Rate = z.infer<typeof rateSchema>;
