import { z } from 'zod';

import { LIMITS } from '../limits';
import { optionalText, recordFields, requiredText } from './fields';

export const projectSchema = z.object({
  ...recordFields,
  name: requiredText(LIMITS.name),
  color: optionalText(32),
  archived: z.boolean().default(false),
});

export type Project = z.infer<typeof projectSchema>;
