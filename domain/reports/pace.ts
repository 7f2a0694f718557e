import { plannedLedger } from '../costs/planned';
import {
  addDays,
  type DayRange,
  daysInMonth,
  type Month,
  monthRange,
} from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import {
  type Compared,
  comparisonOf,
  type SpendingFilter,
  usualPeriods,
} from './comparison';
import { type Doubt, isWhole, typicalOf } from './grounds';
import { type Change, daysOf } from './period';
import { spendingByDay, spendingOf } from './spending';
import { usualRunning } from './years';

export const MONTHS_TO_PROJECT = 3;
const USUAL_MARGIN = 0.1;

export type Pace = {
  /** Running totals by day of the month, up to today. */
  running: number[];
  /** The usual month's, for every day. Empty without one. */
  usual: number[];
  /** How many earlier months the usual one is the median of. */
  months: number;
  /** A rate went into this month or the usual one. */
  approximate: boolean;
  /** Why this month is not held against the usual one, or why there is none. */
  doubt: Doubt | null;
  /** The running total against the usual one on the same day. */
  standing: (Change & { verdict: 'above' | 'usual' | 'below' }) | null;
  /** Spent so far, plus what the remaining days usually cost or, if that is more, already hold. Repeating costs count as they are planned. */
  projection: number | null;
  /** The way to the projection by day, from today on. Empty without one. */
  course: (number | null)[];
};

/** The median of up to six logged months before `month`. */
export const usualMonth = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: SpendingFilter,
): number | null =>
  typicalOf(
    usualPeriods(
      ledger,
      viewer,
      { unit: 'month', anchor: month },
      subject,
    ).periods.map(({ spent }) => spent.amount),
  );

/** A period this close to the usual one is not called unusual. */
export const isUsual = ({ difference, was }: Compared): boolean =>
  Math.abs(difference) <= was.amount * USUAL_MARGIN;

export const standingOf = (
  compared: Compared,
): NonNullable<Pace['standing']> => {
  const { difference, ratio } = compared;
  const side = difference > 0 ? 'above' : 'below';
  return { difference, ratio, verdict: isUsual(compared) ? 'usual' : side };
};

/** Running totals by day, fitted to a month of `length` days: they end on the range's whole total. */
export const runningMonth = (
  ledger: Ledger,
  viewer: Viewer,
  query: SpendingFilter & { range: DayRange },
  length: number,
): number[] => {
  const byDay = spendingByDay(ledger, viewer, query);
  let sum = 0;
  const sums = daysOf(query.range).map(day => (sum += byDay.get(day) ?? 0));
  return Array.from({ length }, (_, index) =>
    index === length - 1 ? sum : (sums[index] ?? sum),
  );
};

export const paceOf = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: SpendingFilter,
): Pace => {
  const length = daysInMonth(month);
  const runningOf = (
    of: Month,
    query: SpendingFilter = subject,
    from: Ledger = ledger,
  ): number[] =>
    runningMonth(from, viewer, { ...query, range: monthRange(of) }, length);
  const within = (range: DayRange): Total =>
    spendingOf(ledger, viewer, { ...subject, range });

  const whole = monthRange(month);
  const elapsed = daysOf(whole).filter(day => day <= viewer.today).length;
  const period = { unit: 'month', anchor: month } as const;
  const comparison = comparisonOf(ledger, viewer, period, subject, 'usual');
  const { spent, doubt, total } = comparison;
  const months = comparison.earlier.map(each => each.period.anchor);
  const logged = runningOf(month);
  const usual = usualRunning(months.map(each => runningOf(each)));
  const now = elapsed - 1;
  const rest = { ...whole, from: addDays(viewer.today, 1) };

  const courseOf = (): Pace['course'] => {
    const ahead = [ledger, plannedLedger(ledger, rest)];
    const query = { ...subject, range: rest };
    if (!ahead.every(each => isWhole(spendingOf(each, viewer, query)))) {
      return [];
    }
    const planned = runningOf(month, subject, ahead[1]);
    // What repeats is known, so only the rest is guessed from earlier months.
    const [others, ...othersBefore] = [month, ...months].map(each =>
      runningOf(each, { ...subject, fixed: false }),
    );
    return logged.map((sum, index) => {
      const since = (sums: number[]): number => sums[index] - sums[now];
      const guessed = (typicalOf(othersBefore.map(since)) ?? 0) - since(others);
      return index < now ? null : sum + planned[index] + Math.max(0, guessed);
    });
  };
  const projects =
    !doubt && elapsed < length && months.length >= MONTHS_TO_PROJECT;
  const course = projects ? courseOf() : [];
  return {
    running: logged.slice(0, elapsed),
    usual,
    months: months.length,
    approximate:
      spent.approximate ||
      months.some(each => within(monthRange(each)).approximate),
    doubt,
    standing: total && standingOf(total),
    projection: course[length - 1] ?? null,
    course,
  };
};
