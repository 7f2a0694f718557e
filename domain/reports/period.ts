import {
  addDays,
  addMonths,
  lengthOf,
  type Day,
  type DayRange,
  isWithin,
  type Month,
  monthRange,
  yearRange,
} from '../dates/days';
import { LIMITS } from '../limits';

export const PERIOD_UNITS = ['month', 'year', 'all'] as const;

/** What the range control shows: the month `anchor`, its year, or all time. */
export type Period = { unit: (typeof PERIOD_UNITS)[number]; anchor: Month };

export const ALL_TIME: DayRange = {
  from: `${LIMITS.firstYear}-01-01`,
  to: `${LIMITS.lastYear}-12-31`,
};

export const rangeOf = ({ unit, anchor }: Period): DayRange => {
  if (unit === 'all') {
    return ALL_TIME;
  }
  return unit === 'month' ? monthRange(anchor) : yearRange(anchor.slice(0, 4));
};

/** The period `steps` later, or earlier when negative. */
export const shiftPeriod = (
  { unit, anchor }: Period,
  steps: number,
): Period => ({
  unit,
  anchor: addMonths(anchor, unit === 'year' ? steps * 12 : steps),
});

export const canShift = (period: Period, steps: number): boolean =>
  isWithin(`${shiftPeriod(period, steps).anchor}-01`, ALL_TIME);

/** Zooms in or out. Coming from all time starts at the present month. */
export const withUnit = (
  period: Period,
  unit: Period['unit'],
  now: Month,
): Period => ({
  unit,
  anchor: period.unit === 'all' ? now : period.anchor,
});

export const daysOf = (range: DayRange): Day[] =>
  Array.from({ length: lengthOf(range) }, (_, index) =>
    addDays(range.from, index),
  );

/** "So far": a range without its days after today. One wholly ahead then holds no day. */
export const upTo = (range: DayRange, today: Day): DayRange =>
  range.to > today ? { from: range.from, to: today } : range;

/** The days that a report counts: a period so far, or all of one that lies ahead. */
export const countedRange = (period: Period, today: Day): DayRange => {
  const range = rangeOf(period);
  return range.from > today ? range : upTo(range, today);
};

/** An earlier period as it is held against `period`: whole, or by the same days while that still runs. */
export const sameDaysOf = (
  earlier: Period,
  period: Period,
  today: Day,
): DayRange => {
  const range = rangeOf(earlier);
  if (!isWithin(today, rangeOf(period))) {
    return range;
  }
  const month =
    period.unit === 'year'
      ? `${earlier.anchor.slice(0, 4)}${today.slice(4, 7)}`
      : earlier.anchor;
  const { to } = upTo(monthRange(month), `${month}${today.slice(7)}`);
  return { from: range.from, to };
};

export const previousRange = (period: Period, today: Day): DayRange | null =>
  period.unit === 'all'
    ? null
    : sameDaysOf(shiftPeriod(period, -1), period, today);

/** A `ratio` of 0.1 is 10% more. A rise from zero has none, nor has a change to or from below zero. */
export type Change = { difference: number; ratio: number | null };

export const changeOf = (now: number, before: number): Change => ({
  difference: now - before,
  ratio: before <= 0 || now < 0 ? null : (now - before) / before,
});
