import { z } from 'zod';

import { LIMITS } from '../limits';
import { cleanCode, CODE_TYPES, codeProblem } from '../pantry/barcode';
import {
  dateTime,
  day,
  link,
  linkFields,
  optionalText,
  recordFields,
  requiredText,
} from './fields';

const quantity = z.number().int().min(1).max(9_999).default(1);

export const productSchema = z
  .object({
    ...recordFields,
    code: z.string().overwrite(cleanCode).min(1).max(LIMITS.title),
    codeType: z.enum(CODE_TYPES).default('other'),
    name: requiredText(LIMITS.label),
    brand: optionalText(LIMITS.label),
    shelfLifeDays: z.number().int().min(0).max(9_999).nullable().default(null),
    category: optionalText(LIMITS.name),
  })
  .superRefine(({ code, codeType }, context) => {
    const problem = code && codeProblem(code, codeType);
    if (problem) {
      context.addIssue({ code: 'custom', message: problem, path: ['code'] });
    }
  });

export const expiryItemSchema = z.object({
  ...recordFields,
  productId: link,
  name: requiredText(LIMITS.label),
  expiresOn: day,
  quantity,
  status: z.enum(['active', 'used', 'discarded']).default('active'),
  ...linkFields,
});

export const shoppingItemSchema = z.object({
  ...recordFields,
  productId: link,
  name: requiredText(LIMITS.label),
  quantity,
  status: z.enum(['open', 'bought', 'archived']).default('open'),
  boughtAt: dateTime.nullable().default(null),
});

export type Product = z.infer<typeof productSchema>;
export type ExpiryItem = z.infer<typeof expiryItemSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
