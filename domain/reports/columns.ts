import {
  addMonths,
  type Day,
  type DayRange,
  type Month,
  monthOf,
  monthRange,
  monthsOf,
  yearRange,
} from '../dates/days';
import { type Period, rangeOf } from './period';

/** One bar of a chart over time: a month (`2027-01`) or a year (`2027`). */
export type Column = { key: string; months: Month[]; range: DayRange };

const MONTHS_SHOWN = 12;
const MONTHS_AHEAD = 3;
const MOST_MONTHS = 48;

const monthsBetween = (first: Month, last: Month): Month[] =>
  monthsOf({ from: first, to: last });

const monthsShown = (
  period: Period,
  today: Day,
  filled: readonly Month[],
): Month[] => {
  if (period.unit === 'year') {
    return monthsOf(rangeOf(period));
  }
  const now = monthOf(today);
  const ends =
    period.unit === 'month'
      ? [...filled, now].filter(
          month => month <= addMonths(period.anchor, MONTHS_AHEAD),
        )
      : filled;
  const least = period.unit === 'month' ? period.anchor : now;
  const last = ends.reduce((a, b) => (b > a ? b : a), least);
  const first = addMonths(last, 1 - MONTHS_SHOWN);
  return monthsBetween(
    period.unit === 'all'
      ? filled.reduce((a, b) => (b < a ? b : a), first)
      : first,
    last,
  );
};

/**
 * The bars for a period, empty ones included. A month stands among twelve, which reach
 * a little ahead if those are `filled`. A long history goes by years.
 */
export const columnsOf = (
  period: Period,
  today: Day,
  filled: Iterable<Month>,
): Column[] => {
  const months = monthsShown(period, today, [...filled]);
  if (months.length <= MOST_MONTHS) {
    return months.map(key => ({ key, months: [key], range: monthRange(key) }));
  }
  return [...new Set(months.map(month => month.slice(0, 4)))].map(key => ({
    key,
    months: monthsOf(yearRange(key)),
    range: yearRange(key),
  }));
};

/** The days whose figures `columnsOf` may need. */
export const reachOf = (period: Period): DayRange =>
  period.unit === 'month'
    ? {
        from: monthRange(addMonths(period.anchor, 1 - MONTHS_SHOWN)).from,
        to: monthRange(addMonths(period.anchor, MONTHS_AHEAD)).to,
      }
    : rangeOf(period);
