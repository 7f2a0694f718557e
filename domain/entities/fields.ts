import { z } from 'zod';

import { LIMITS } from '../limits';
import { isCurrency } from '../money/currency';
import type { ProblemCode } from './problems';

/** The options of a check that fails with one of our codes. */
export const fails = (
  code: ProblemCode,
  ...path: string[]
): { error: ProblemCode; path: string[] } => ({ error: code, path });

const isInYears = (moment: string): boolean => {
  const year = Number(moment.slice(0, 4));
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
};

export const id = z.guid(fails('badId')).toLowerCase();

/** The id of another record or a user, or none. */
export const link = id.nullable().default(null);

export const day = z.iso
  .date({ error: 'badDate', abort: true })
  .refine(isInYears, fails('dateOutOfRange'));

export const dateTime = z.iso
  .datetime({ offset: true, error: 'badDateTime', abort: true })
  .refine(isInYears, fails('dateOutOfRange'));

/** Its record checks it against `maxAmountOf` its currency. */
export const amount = z
  .number()
  .int(fails('amountNotWhole'))
  .positive(fails('amountNotPositive'));

export const currency = z
  .string()
  .toUpperCase()
  .refine(isCurrency, fails('badCurrency'));

export const requiredText = (max: number): z.ZodString =>
  z.string().trim().min(1).max(max);

export const optionalText = (max: number): z.ZodDefault<z.ZodString> =>
  z.string().max(max).default('');

/** What every record has. The server sets `ownerId`. */
export const recordFields = {
  id,
  ownerId: id,
  updatedAt: dateTime,
};

/** The links to an event and a project. */
export const linkFields = { eventId: link, projectId: link };
