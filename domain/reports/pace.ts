import { median } from 'simple-statistics';

import {
  addDays,
  addMonths,
  type Day,
  daysInMonth,
  type Month,
  monthOf,
  monthRange,
} from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { daysOf, ALL_TIME, type Change, changeOf } from './period';
import type { Conditions, Counting } from './query';
import { spendingByDay, spendingOf } from './spending';

const USUAL_MONTHS = 6;
export const MONTHS_TO_PROJECT = 3;
/** A month this close to the usual one is not called unusual. */
const USUAL_MARGIN = 0.1;

type Subject = Counting & Pick<Conditions, 'category'>;

export type Pace = {
  /** Running totals by day of the month, up to today. */
  running: number[];
  /** The usual month's, for every day. Empty with no earlier month. */
  usual: number[];
  /** How many earlier months the usual one is the median of. */
  months: number;
  /** The running total against the usual one on the same day. */
  standing: (Change & { verdict: 'above' | 'usual' | 'below' }) | null;
  /** Spent so far, plus what the remaining days usually cost. */
  projection: number | null;
  /** The way to the projection by day, from today on. Empty without one. */
  course: (number | null)[];
};

export const typicalOf = (amounts: number[]): number | null =>
  amounts.length > 0 ? Math.round(median(amounts)) : null;

/** Up to six finished months before this one. A month with nothing logged is no evidence. */
const earlierMonths = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  { basis, currency }: Counting,
): Month[] => {
  const now = monthOf(viewer.today);
  const next = month < now ? month : now;
  const to = addDays(`${next}-01`, -1);
  const filledSince = (from: Day): Month[] => [
    ...spendingOf(ledger, viewer, {
      basis,
      currency,
      range: { from, to },
    }).byMonth.keys(),
  ];
  // Older months are read only if one of the last six months is empty.
  const latest = filledSince(`${addMonths(next, -USUAL_MONTHS)}-01`);
  return (latest.length < USUAL_MONTHS ? filledSince(ALL_TIME.from) : latest)
    .sort()
    .slice(-USUAL_MONTHS);
};

/** The median of up to six months before `month`. */
export const usualMonth = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: Subject,
): number | null =>
  typicalOf(
    earlierMonths(ledger, viewer, month, subject).map(
      earlier =>
        spendingOf(ledger, viewer, { ...subject, range: monthRange(earlier) })
          .amount,
    ),
  );

const standingOf = (spent: number, usual: number): Pace['standing'] => {
  const change = changeOf(spent, usual);
  if (Math.abs(change.difference) <= usual * USUAL_MARGIN) {
    return { ...change, verdict: 'usual' };
  }
  return { ...change, verdict: spent > usual ? 'above' : 'below' };
};

export const paceOf = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: Subject,
): Pace => {
  const length = daysInMonth(month);
  // Every month is fitted to this one's length, and ends on its whole total.
  const runningOf = (of: Month): number[] => {
    const range = monthRange(of);
    const byDay = spendingByDay(ledger, viewer, { ...subject, range });
    let sum = 0;
    const sums = daysOf(range).map(day => (sum += byDay.get(day) ?? 0));
    return Array.from({ length }, (_, index) =>
      index === length - 1 ? sum : (sums[index] ?? sum),
    );
  };
  const earlier = earlierMonths(ledger, viewer, month, subject).map(runningOf);
  const elapsed = daysOf(monthRange(month)).filter(
    day => day <= viewer.today,
  ).length;
  const running = runningOf(month).slice(0, elapsed);
  const usualOf = (pick: (sums: number[]) => number): number =>
    typicalOf(earlier.map(pick)) ?? 0;
  const usual = Array.from(
    { length: earlier.length > 0 ? length : 0 },
    (_, index) => usualOf(sums => sums[index]),
  );
  const now = elapsed - 1;
  const projects =
    elapsed > 0 && elapsed < length && earlier.length >= MONTHS_TO_PROJECT;
  const course = (projects ? usual : []).map((_, index) =>
    index < now
      ? null
      : running[now] + usualOf(sums => sums[index] - sums[now]),
  );
  return {
    running,
    usual,
    months: earlier.length,
    standing:
      elapsed > 0 && earlier.length > 0
        ? standingOf(running[now], usual[now])
        : null,
    projection: course[length - 1] ?? null,
    course,
  };
};
