import { z } from 'zod';

import { LIMITS } from '../limits';
import { dateTime, optionalText, recordFields, requiredText } from './fields';

/** What a user has said about a category's name. Costs hold the name, not this record's id. */
export const categorySchema = z.object({
  ...recordFields,
  name: requiredText(LIMITS.name),
  /** A word for a picture, such as `travel`. One that the app does not know shows as a tag. */
  icon: optionalText(LIMITS.name),
  /** A place in the palette, which has a light and a dark form. */
  color: z.number().int().min(0).max(9_999).nullable().default(null),
  /** Not offered for new costs. Those that have it still count. */
  hidden: z.boolean().default(false),
  /** The name that this one was renamed to or merged into, and when. */
  aliasOf: requiredText(LIMITS.name).nullable().default(null),
  aliasedAt: dateTime.nullable().default(null),
});

export type CategoryRecord = z.infer<typeof categorySchema>;
