import {
  type Day,
  type DayRange,
  monthOf,
  monthRange,
  monthsOf,
  yearRange,
} from '../dates/days';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { hasMoney, type Total } from '../money/total';
import type { SpendingFilter } from './comparison';
import { doubtAbout, typicalOf } from './grounds';
import { upTo } from './period';
import { spendingByDay, spendingOf } from './spending';

/** Every month takes this many steps, so that a date has the same place in every year. */
export const STEPS_A_MONTH = 31;

const DATES = Array.from({ length: STEPS_A_MONTH }, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

/** A day's place in a year's running total. A month's last day takes in the steps that it lacks. */
export const stepOf = (day: Day): number =>
  (Number(day.slice(5, 7)) - 1) * STEPS_A_MONTH +
  (day === monthRange(monthOf(day)).to ? STEPS_A_MONTH : Number(day.slice(8))) -
  1;

export type RunningYear = {
  year: string;
  /** The year so far. */
  range: DayRange;
  spent: Total;
  /** The running total at each step, up to today. */
  running: number[];
  /** It was not fully logged, or holds money with no rate, so its line is lower than the truth. */
  isPartial: boolean;
};

export const runningYear = (
  ledger: Ledger,
  viewer: Viewer,
  year: string,
  subject: SpendingFilter,
): RunningYear => {
  const range = upTo(yearRange(year), viewer.today);
  const byDay = spendingByDay(ledger, viewer, { ...subject, range });
  const spent = spendingOf(ledger, viewer, { ...subject, range });
  let sum = 0;
  return {
    year,
    range,
    spent,
    running: monthsOf(range)
      .flatMap(month => DATES.map(date => `${month}-${date}`))
      .filter(day => day <= range.to)
      .map(day => (sum += byDay.get(day) ?? 0)),
    isPartial: doubtAbout(ledger, viewer, range, spent) !== null,
  };
};

/** The other years that are over and hold money, nearest to `year` first, and of two as near the earlier. */
export const runningYears = (
  ledger: Ledger,
  viewer: Viewer,
  year: string,
  subject: SpendingFilter,
  most: number,
): RunningYear[] => {
  const distance = (other: string): number =>
    Math.abs(Number(other) - Number(year));
  return [
    ...new Set(monthsWithRecords(ledger.costs).map(month => month.slice(0, 4))),
  ]
    .filter(other => other !== year && yearRange(other).to <= viewer.today)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, most)
    .map(other => runningYear(ledger, viewer, other, subject))
    .filter(({ spent }) => hasMoney(spent));
};

/** The median of some running totals, step by step. */
export const usualRunning = (lines: readonly number[][]): number[] =>
  (lines[0] ?? []).map(
    (_, step) => typicalOf(lines.map(line => line[step])) ?? 0,
  );
