import {
  addDays,
  addMonths,
  type DateTime,
  type Day,
  daysInMonth,
  localInstant,
  type Month,
  monthOf,
  offsetText,
  startOfWeek,
  twoDigits,
  weekdayOf,
} from '../dates/days';
import type { Recurrence } from '../entities/task';

/** "Every two weeks" counts weeks from Monday on every device, as iCalendar does. */
export const MONDAY = 1;

/** A day of a month, or its last if it is too short. */
export const clampedDay = (month: Month, monthDay: number): Day =>
  `${month}-${twoDigits(Math.min(monthDay, daysInMonth(month)))}`;

const nextWeekly = (after: Day, { weekdays, interval }: Recurrence): Day => {
  const monday = startOfWeek(after, MONDAY);
  const days = weekdays
    .map(weekday => addDays(monday, (weekday - MONDAY + 7) % 7))
    .sort();
  return days.find(day => day > after) ?? addDays(days[0], 7 * interval);
};

const nextMonthly = (after: Day, { monthDay, interval }: Recurrence): Day => {
  const inMonth = (month: Month): Day => clampedDay(month, monthDay ?? 1);
  const sameMonth = inMonth(monthOf(after));
  return sameMonth > after
    ? sameMonth
    : inMonth(addMonths(monthOf(after), interval));
};

/** The due day that follows another. When the task was done plays no part. */
export const nextDay = (after: Day, rule: Recurrence): Day => {
  switch (rule.type) {
    case 'weekly':
      return nextWeekly(after, rule);
    case 'monthly':
      return nextMonthly(after, rule);
    default:
      return addDays(after, rule.interval);
  }
};

/** The due days after `after`, up to and including `last`. */
export const daysThrough = (after: Day, rule: Recurrence, last: Day): Day[] => {
  const days: Day[] = [];
  for (let day = nextDay(after, rule); day <= last; day = nextDay(day, rule)) {
    days.push(day);
  }
  return days;
};

export const isYearly = ({ type, interval }: Recurrence): boolean =>
  type === 'monthly' && interval === 12;

/** A rule that names one weekday or one day of the month, made to name that of `day`. */
export const ruleMovedTo = (day: Day, rule: Recurrence): Recurrence => {
  if (rule.type === 'monthly') {
    return firstDay(day, rule) === day
      ? rule
      : { ...rule, monthDay: Number(day.slice(8)) };
  }
  return rule.type === 'weekly' && rule.weekdays.length === 1
    ? { ...rule, weekdays: [weekdayOf(day)] }
    : rule;
};

/** The first day, from `day` on, that suits a rule's weekdays or day of the month. */
export const firstDay = (day: Day, rule: Recurrence): Day => {
  const hasFixedDays =
    rule.type === 'weekly'
      ? rule.weekdays.length > 0
      : rule.type === 'monthly' && Boolean(rule.monthDay);
  return hasFixedDays
    ? nextDay(addDays(day, -1), { ...rule, interval: 1 })
    : day;
};

/**
 * A wall-clock time in the device's zone. A time that the clocks skip keeps its digits and
 * takes the offset from before the change, so the next occurrence returns to it.
 */
export const dueAtOn = (day: Day, time: string): DateTime => {
  const clock = `${day}T${time}:00`;
  const ahead = Date.parse(`${clock}Z`) - localInstant(day, time).getTime();
  return clock + offsetText(Math.round(ahead / 60_000));
};

/** The `count` due days that follow another. */
export const nextDays = (
  after: Day,
  rule: Recurrence,
  count: number,
): Day[] => {
  let day = after;
  return Array.from({ length: count }, () => (day = nextDay(day, rule)));
};
