import { z } from 'zod';

import { LIMITS } from '../limits';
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

export const productSchema = z.object({
  ...recordFields,
  code: requiredText(LIMITS.title),
  codeType: z.enum(['ean13', 'ean8', 'upc', 'other']).default('other'),
  name: requiredText(LIMITS.label),
  brand: optionalText(LIMITS.label),
  shelfLifeDays: z.number().int().min(0).max(9_999).nullable().default(null),
  category: optionalText(LIMITS.name),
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
