import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  earlierOf,
  laterOf,
  type Month,
  monthOf,
  monthsOf,
} from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { hasMoney } from '../money/total';
import { type Column, columnsOf, columnsOver } from '../reports/columns';
import {
  ALL_TIME,
  countedRange,
  type Period,
  previousRange,
} from '../reports/period';
import type { Conditions } from '../reports/query';
import { spendingOf } from '../reports/spending';
import { clampedDay } from '../tasks/recurrence';
import type { Side } from './subject';

/** The time that a subject's page looks at: a period, the year that ends today, or chosen days. */
export type Span =
  Period | { unit: 'pastYear' } | { unit: 'days'; range: DayRange };

const yearBefore = (day: Day): Day =>
  clampedDay(addMonths(monthOf(day), -12), Number(day.slice(8)));

const yearTo = (day: Day): DayRange => ({
  from: addDays(yearBefore(day), 1),
  to: day,
});

/** Spending is seen over the past year. Events, projects and what ended long ago are seen whole. */
export const firstSpanOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  side: Side,
): Span =>
  side === 'costs' &&
  !conditions.projectId &&
  hasMoney(
    spendingOf(ledger, viewer, { ...conditions, range: yearTo(viewer.today) }),
  )
    ? { unit: 'pastYear' }
    : { unit: 'all', anchor: monthOf(viewer.today) };

/** The days that a span counts. */
export const daysOfSpan = (span: Span, today: Day): DayRange => {
  if (span.unit === 'days') {
    return span.range;
  }
  return span.unit === 'pastYear' ? yearTo(today) : countedRange(span, today);
};

/** The days that it is compared with, if any. */
export const daysBefore = (span: Span, today: Day): DayRange | null => {
  if (span.unit === 'days') {
    return null;
  }
  return span.unit === 'pastYear'
    ? yearTo(yearBefore(today))
    : previousRange(span, today);
};

/** The bars of a span. The past year has twelve whole months and this one. */
export const columnsOfSpan = (
  span: Span,
  today: Day,
  filled: readonly Month[],
): Column[] => {
  const now = monthOf(today);
  if (span.unit === 'pastYear') {
    return columnsOver(monthsOf({ from: addMonths(now, -12), to: now }));
  }
  if (span.unit !== 'days') {
    return columnsOf(span, today, filled);
  }
  const { from, to } = span.range;
  const first = from > ALL_TIME.from ? from : [...filled, to].sort()[0];
  return columnsOver(monthsOf({ from: first, to })).map(column => ({
    ...column,
    range: {
      from: laterOf(column.range.from, from),
      to: earlierOf(column.range.to, to),
    },
  }));
};
