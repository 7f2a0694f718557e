import { z } from 'zod';

import { LIMITS } from '../limits';
import { dateTime, day, recordFields } from './fields';

export const insightSchema = z.object({
  ...recordFields,
  createdAt: dateTime,
  rangeStart: day,
  rangeEnd: day,
  text: z.string().max(LIMITS.insightText),
});

export type Insight = z.infer<typeof insightSchema>;
