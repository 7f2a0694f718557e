import { z } from 'zod';

import { personKey } from '../costs/people';
import { LIMITS } from '../limits';
import { basisPoints } from '../money/shareOut';
import { day, fails, link } from './fields';

/** The ways of sharing a cost between people. */
export const SHARE_MODES = ['equal', 'percent', 'exact'] as const;

export const guestName = z
  .string()
  .trim()
  .max(LIMITS.name)
  .nullable()
  .default(null);

const isPercent = (percent: number | null): boolean =>
  percent !== null &&
  percent >= 0 &&
  percent <= 100 &&
  basisPoints(percent) / 100 === percent;

const isWithinYears = (from: string, to: string): boolean =>
  to < `${Number(from.slice(0, 4)) + LIMITS.periodYears}${from.slice(4)}`;

const splitSchema = z
  .object({
    mode: z.enum([...SHARE_MODES, 'period']),
    userId: link,
    percent: z.number().nullable().default(null),
    periodStart: day.nullable().default(null),
    periodEnd: day.nullable().default(null),
    /** A guest's, in a row with no `userId`. */
    name: guestName,
    /** An exact row's share, in the cost's minor units. */
    amount: z
      .number()
      .int(fails('amountNotWhole'))
      .min(0)
      .nullable()
      .default(null),
  })
  .refine(
    row => row.mode !== 'percent' || isPercent(row.percent),
    fails('percentInvalid', 'percent'),
  )
  .refine(
    row => row.mode !== 'exact' || row.amount !== null,
    fails('required', 'amount'),
  )
  .refine(row => !(row.userId && row.name), fails('userOrGuest', 'name'))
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
export type ShareMode = (typeof SHARE_MODES)[number];

/** A row's fields, each unused. */
export const NO_SPLIT: Omit<Split, 'mode'> = {
  userId: null,
  percent: null,
  periodStart: null,
  periodEnd: null,
  name: null,
  amount: null,
};

/** The rows that share a cost between people, as opposed to months. */
export const peopleRows = (splits: readonly Split[]): Split[] =>
  splits.filter(row => row.mode !== 'period');

/** What the percent rows fall short of 100 by. */
export const percentLeft = (splits: readonly Split[]): number =>
  splits.reduce(
    (left, row) =>
      row.mode === 'percent' ? left - basisPoints(row.percent ?? 0) : left,
    10_000,
  ) / 100;

/** What the exact rows fall short of an amount by. */
export const amountLeft = (amount: number, splits: readonly Split[]): number =>
  splits.reduce(
    (left, row) => (row.mode === 'exact' ? left - (row.amount ?? 0) : left),
    amount,
  );

const totalsHundred = (splits: Split[]): boolean =>
  splits.every(row => row.mode !== 'percent') || percentLeft(splits) === 0;

/** Several guests with no name may be several people. */
const namesEachOnce = (splits: Split[]): boolean => {
  const named = peopleRows(splits).filter(row => row.userId || row.name);
  return new Set(named.map(personKey)).size === named.length;
};

export const splitsSchema = z
  .array(splitSchema)
  .max(LIMITS.splitRows)
  .refine(
    splits => new Set(peopleRows(splits).map(row => row.mode)).size <= 1,
    fails('splitsMixed'),
  )
  .refine(namesEachOnce, fails('personTwice'))
  .refine(totalsHundred, fails('splitsNot100'))
  .refine(
    splits => splits.filter(row => row.mode === 'period').length <= 1,
    fails('severalPeriods'),
  )
  .default([]);
