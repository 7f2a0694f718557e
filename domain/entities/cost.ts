import { z } from 'zod';

import { LIMITS } from '../limits';
import { maxAmountOf } from '../money/currency';
import { basisPoints } from '../money/shareOut';
import {
  amount,
  currency,
  day,
  fails,
  id,
  link,
  linkFields,
  optionalText,
  recordFields,
} from './fields';
import { exchangeSchema } from './rate';

const isPercent = (percent: number | null): boolean =>
  percent !== null &&
  percent >= 0 &&
  percent <= 100 &&
  basisPoints(percent) / 100 === percent;

const isWithinYears = (from: string, to: string): boolean =>
  to < `${Number(from.slice(0, 4)) + LIMITS.periodYears}${from.slice(4)}`;

const splitSchema = z
  .object({
    mode: z.enum(['percent', 'period']),
    userId: link,
    percent: z.number().nullable().default(null),
    periodStart: day.nullable().default(null),
    periodEnd: day.nullable().default(null),
  })
  .refine(
    row => row.mode !== 'percent' || isPercent(row.percent),
    fails('percentInvalid', 'percent'),
  )
  .refine(
    row => row.mode !== 'period' || Boolean(row.periodStart && row.periodEnd),
    fails('periodIncomplete', 'periodEnd'),
  )
  .refine(
    ({ periodStart: from, periodEnd: to }) => !from || !to || from <= to,
    fails('endBeforeStart', 'periodEnd'),
  )
  .refine(
    ({ periodStart: from, periodEnd: to }) =>
      !from || !to || isWithinYears(from, to),
    fails('periodTooLong', 'periodEnd'),
  );

export type Split = z.infer<typeof splitSchema>;

/** A row's fields, each unused. */
export const NO_SPLIT: Omit<Split, 'mode'> = {
  userId: null,
  percent: null,
  periodStart: null,
  periodEnd: null,
};

/** What the percent rows fall short of 100 by. */
export const percentLeft = (splits: readonly Split[]): number =>
  splits.reduce(
    (left, row) =>
      row.mode === 'percent' ? left - basisPoints(row.percent ?? 0) : left,
    10_000,
  ) / 100;

const totalsHundred = (splits: Split[]): boolean =>
  splits.every(row => row.mode !== 'percent') || percentLeft(splits) === 0;

export const costSchema = z
  .object({
    ...recordFields,
    amount,
    currency,
    date: day,
    category: optionalText(LIMITS.name),
    note: optionalText(LIMITS.note),
    payerId: id,
    ...linkFields,
    splits: z
      .array(splitSchema)
      .max(LIMITS.splitRows)
      .refine(totalsHundred, fails('splitsNot100'))
      .refine(
        splits => splits.filter(row => row.mode === 'period').length <= 1,
        fails('severalPeriods'),
      )
      .default([]),
    source: z.enum(['manual', 'photo']).default('manual'),
    imagePath: z.string().max(LIMITS.label).nullable().default(null),
    /** Follows from the event's `settled`; the app asks the event. */
    locked: z.boolean().default(false),
    /** A rate corrected on this cost alone. */
    rate: exchangeSchema.nullable().default(null),
    /** Money that came back to the payer. Its positive `amount` counts negatively. */
    refund: z.boolean().default(false),
    /** The repeating cost that it is a payment of. */
    repeatingId: link,
  })
  .refine(
    cost => cost.amount <= maxAmountOf(cost.currency),
    fails('amountTooLarge', 'amount'),
  );

export type Cost = z.infer<typeof costSchema>;
