import {
  addDays,
  addMonths,
  type Day,
  dayFromNumber,
  dayNumber,
  type DayRange,
  monthOf,
  monthRange,
  monthsOf,
  oneDay,
  startOfWeek,
  type Weekday,
  yearRange,
} from '../dates/days';
import type { Goal } from '../entities/goal';
import { ALL_TIME } from '../reports/period';

export type Schedule = Pick<Goal, 'period' | 'startsOn' | 'endsOn'>;

/** Where a goal with no end date ends. */
export const NO_END: Day = ALL_TIME.to;

export const lifeOf = ({ startsOn, endsOn }: Schedule): DayRange => ({
  from: startsOn,
  to: endsOn ?? NO_END,
});

/** The whole day, week, month or year around a day. A one-off goal has one period: its life. */
export const spanAt = (
  goal: Schedule,
  day: Day,
  weekStart: Weekday,
): DayRange => {
  switch (goal.period) {
    case 'day':
      return oneDay(day);
    case 'week': {
      const from = startOfWeek(day, weekStart);
      return { from, to: addDays(from, 6) };
    }
    case 'month':
      return monthRange(monthOf(day));
    case 'year':
      return yearRange(day.slice(0, 4));
    case 'once':
      return lifeOf(goal);
  }
};

/** Every whole period that a range touches, oldest first. */
export const spansOver = (
  goal: Schedule,
  range: DayRange,
  weekStart: Weekday,
): DayRange[] => {
  if (goal.period === 'once') {
    return [lifeOf(goal)];
  }
  if (goal.period === 'month') {
    return monthsOf(range).map(monthRange);
  }
  const spans: DayRange[] = [];
  if (goal.period === 'year') {
    const last = Number(range.to.slice(0, 4));
    for (let year = Number(range.from.slice(0, 4)); year <= last; year += 1) {
      spans.push(yearRange(year));
    }
    return spans;
  }
  const length = goal.period === 'week' ? 7 : 1;
  const first = dayNumber(spanAt(goal, range.from, weekStart).from);
  const last = dayNumber(range.to);
  for (let start = first; start <= last; start += length) {
    const from = dayFromNumber(start);
    spans.push({ from, to: length === 1 ? from : dayFromNumber(start + 6) });
  }
  return spans;
};

/** The first day of the period that lies `count` periods before today's. */
export const startOfPeriodsAgo = (
  period: Goal['period'],
  count: number,
  today: Day,
  weekStart: Weekday,
): Day => {
  switch (period) {
    case 'day':
      return addDays(today, -count);
    case 'week':
      return addDays(startOfWeek(today, weekStart), -7 * count);
    case 'month':
      return `${addMonths(monthOf(today), -count)}-01`;
    case 'year':
      return yearRange(Number(today.slice(0, 4)) - count).from;
    case 'once':
      return today;
  }
};

/** The first day that lies in no closed period: an edit of the goal reaches the days from there on. */
export const openSince = (
  goal: Schedule,
  today: Day,
  weekStart: Weekday,
): Day => {
  const { from } = spanAt(goal, today, weekStart);
  const afterEnd =
    goal.endsOn && goal.endsOn < today && addDays(goal.endsOn, 1);
  return afterEnd && afterEnd > from ? afterEnd : from;
};
