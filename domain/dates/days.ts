import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { offsetAt } from './zone';

/** A calendar day, `2027-01-31`. It never shifts with the time zone, and sorts as text. */
export type Day = string;
/** A calendar month, `2027-01`. */
export type Month = string;
/** An ISO datetime with its offset, `2027-01-31T08:00:00+09:00`. */
export type DateTime = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };
/** 0 is Sunday. */
export type Weekday = number;

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Days are counted in UTC, since local time is slower and has gaps.
/** Days since 1970-01-01. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const twoDigits = (value: number): string =>
  `${value < 10 ? '0' : ''}${value}`;

// `toISOString` takes several times as long.
export const dayFromNumber = (days: number): Day => {
  const date = new Date(days * DAY_MS);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
};

export const addDays = (day: Day, count: number): Day =>
  dayFromNumber(dayNumber(day) + count);

/** Positive when `to` is later. */
export const daysBetween = (from: Day, to: Day): number =>
  dayNumber(to) - dayNumber(from);

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

export const oneDay = (day: Day): DayRange => ({ from: day, to: day });

export const lengthOf = ({ from, to }: DayRange): number =>
  daysBetween(from, to) + 1;

export const isWithin = (day: Day, { from, to }: DayRange): boolean =>
  day >= from && day <= to;

export const weekdayOf = (day: Day): Weekday => new Date(day).getUTCDay();

export const startOfWeek = (day: Day, weekStart: Weekday): Day =>
  addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

/** The day on which a datetime was written, whatever zone it is read in. */
export const dayOf = (moment: DateTime | Day): Day => moment.slice(0, 10);

/** The wall-clock time, `HH:mm`, at which a datetime was written. */
export const timeOf = (moment: DateTime): string => moment.slice(11, 16);

export const monthOf = (moment: DateTime | Day): Month => moment.slice(0, 7);

export const monthNumber = (month: Month): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export const addMonths = (month: Month, count: number): Month => {
  const index = monthNumber(month) + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
};

/** Making a `Date` is slow without a JIT, and every figure asks for these. */
const monthLengths: Record<Month, number> = {};

export const daysInMonth = (month: Month): number =>
  (monthLengths[month] ??= getDaysInMonth(
    new Date(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1, 15),
  ));

export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: `${month}-${daysInMonth(month)}`,
});

export const yearRange = (year: number | string): DayRange => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

/** Every month that a range touches, oldest first. */
export const monthsOf = ({ from, to }: DayRange): Month[] =>
  Array.from({ length: monthNumber(to) - monthNumber(from) + 1 }, (_, index) =>
    addMonths(from, index),
  );

/** The days that two ranges have in common. */
export const overlap = (a: DayRange, b: DayRange): DayRange | null => {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? { from, to } : null;
};

/** `+09:00`, from minutes ahead of UTC. */
export const offsetText = (offset: number): string =>
  `${offset < 0 ? '-' : '+'}${timeOf(new Date(Math.abs(offset) * MINUTE_MS).toISOString())}`;

/** An instant as the device's clock shows it, with its offset. */
export const localDateTime = (instant: Date | number): DateTime => {
  const offset = offsetAt(Number(instant));
  const clock = new Date(Number(instant) + offset * MINUTE_MS).toISOString();
  return clock.slice(0, 19) + offsetText(offset);
};

/** The day that the device's calendar shows at an instant. */
export const localDay = (instant: Date | number): Day =>
  dayOf(localDateTime(instant));

/**
 * A wall-clock time on a day, as an instant in the device's zone. As with `Date`, a time that the
 * clocks skip or repeat is read by the offset before their change.
 */
export const localInstant = (day: Day, time: string = '00:00'): Date => {
  const [hours, minutes] = time.split(':').map(Number);
  const clock = Date.parse(day) + (hours * 60 + minutes) * MINUTE_MS;
  const before = offsetAt(clock - DAY_MS);
  const after = offsetAt(clock + DAY_MS);
  const fits = (offset: number): boolean =>
    offsetAt(clock - offset * MINUTE_MS) === offset;
  const offset =
    before === after || fits(before) || !fits(after) ? before : after;
  return new Date(clock - offset * MINUTE_MS);
};

export const dateTimeAt = (day: Day, time: string): DateTime =>
  localDateTime(localInstant(day, time));
