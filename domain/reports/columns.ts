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

/** One bar of a chart over time: a month (`2027-01`), longer (`2027`), or a day, which holds no months. */
export type Column = { key: string; months: Month[]; range: DayRange };

const MONTHS_SHOWN = 12;
const MONTHS_AHEAD = 3;
const MOST_COLUMNS = 48;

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

/** Columns for a run of months: by month, or by year or decade so that they stay few. */
export const columnsOver = (months: readonly Month[]): Column[] => {
  if (months.length <= MOST_COLUMNS) {
    return months.map(key => ({ key, months: [key], range: monthRange(key) }));
  }
  const years = months.length <= MOST_COLUMNS * 12 ? 1 : 10;
  const starts = months.map(
    month => Math.floor(Number(month.slice(0, 4)) / years) * years,
  );
  return [...new Set(starts)].map(start => {
    const range = {
      from: yearRange(start).from,
      to: yearRange(start + years - 1).to,
    };
    return { key: String(start), months: monthsOf(range), range };
  });
};

/**
 * The bars for a period, empty ones included. A month stands among twelve,
 * which reach a little ahead if those are `filled`.
 */
export const columnsOf = (
  period: Period,
  today: Day,
  filled: Iterable<Month>,
): Column[] => columnsOver(monthsShown(period, today, [...filled]));

/** The days whose figures `columnsOf` may need. */
export const reachOf = (period: Period): DayRange =>
  period.unit === 'month'
    ? {
        from: monthRange(addMonths(period.anchor, 1 - MONTHS_SHOWN)).from,
        to: monthRange(addMonths(period.anchor, MONTHS_AHEAD)).to,
      }
    : rangeOf(period);

/** The same without the months to come, unless the period holds them. One task done early is no month's rate. */
export const reachSoFar = (period: Period, today: Day): DayRange => {
  const reach = reachOf(period);
  const [, last] = [today, rangeOf(period).to].sort();
  return last < reach.to ? { ...reach, to: last } : reach;
};
