import {
  addDays,
  type Day,
  type DayRange,
  type Month,
  type Weekday,
} from '@domain/dates/days';
import { timeAt } from '@domain/dates/typed';
import { digitsOf, type Money } from '@domain/money/currency';

import i18next, { language } from './i18n';
import { dateLocaleOf, type Language, numberLocale } from './locale';

const A_SUNDAY = '2023-01-01';

/** Making an `Intl` formatter is slow, so each is made once, when first used. */
const cached = <Key, Value>(
  make: (key: Key) => Value,
): ((key: Key) => Value) => {
  const made = new Map<Key, Value>();
  return key => made.get(key) ?? (made.set(key, make(key)).get(key) as Value);
};

const moneyFormat = cached(
  (currency: string) =>
    new Intl.NumberFormat(numberLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitsOf(currency),
      maximumFractionDigits: digitsOf(currency),
    }),
);

const numberFormat = cached(
  (maximumFractionDigits: number) =>
    new Intl.NumberFormat(numberLocale, { maximumFractionDigits }),
);

const dates = (
  options: Intl.DateTimeFormatOptions,
): ((iso: string) => string) => {
  const formatIn = cached(
    (spoken: Language) =>
      new Intl.DateTimeFormat(dateLocaleOf(spoken), {
        ...options,
        timeZone: 'UTC',
      }),
  );
  return iso => formatIn(language()).format(new Date(iso));
};

const monthDay = dates({ month: 'short', day: 'numeric' });
const date = dates({ year: 'numeric', month: 'short', day: 'numeric' });
const month = dates({ year: 'numeric', month: 'long' });
const monthName = dates({ month: 'long' });
const monthShort = dates({ month: 'short' });
const clock = dates({ hour: 'numeric', minute: '2-digit' });
const hour = dates({ hour: 'numeric' });
const weekdays = {
  long: dates({ weekday: 'long' }),
  short: dates({ weekday: 'short' }),
  narrow: dates({ weekday: 'narrow' }),
};

const number = (value: number, decimals: number = 2): string =>
  numberFormat(decimals).format(value);

const money = (amount: number, currency: string): string =>
  `${amount < 0 ? '−' : ''}${moneyFormat(currency).format(
    Math.abs(amount) / 10 ** digitsOf(currency),
  )}`;

/** Currencies are named side by side, never added: `¥3,000 and €340`. */
const moneys = (parts: readonly Money[]): string =>
  parts
    .map(part => money(part.amount, part.currency))
    .join(i18next.t('common.and'));

const symbol = (currency: string): string =>
  money(0, currency).replace(/[\d\s.,]/g, '');

const STEPS: Record<Language, [number, string][]> = {
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
  en: [
    [1e6, 'M'],
    [1e3, 'k'],
  ],
};

const compact = (value: number): string => {
  const [size, suffix] = STEPS[language()].find(
    ([step]) => Math.abs(value) >= step,
  ) ?? [1, ''];
  return `${number(value / size, 1)}${suffix}`;
};

/** How figures and dates are written. Days are formatted as written, in any time zone. */
export const format = {
  number,
  /** `12k`, for axes. */
  compact,
  /** 0.25 is `25%`. */
  percent: (ratio: number): string => `${number(ratio * 100, 0)}%`,
  /** From minor units: `¥2,200`. */
  money,
  moneys,
  /** A report's total, marked when converted, with what it leaves out. */
  total: (
    total: Money & { approximate: boolean; leftOut: readonly Money[] },
  ): string =>
    `${total.approximate ? '≈ ' : ''}${moneys(
      total.amount === 0 && total.leftOut.length > 0
        ? total.leftOut
        : [total, ...total.leftOut],
    )}`,
  signedMoney: (amount: number, currency: string): string =>
    `${amount > 0 ? '+' : ''}${money(amount, currency)}`,
  /** `¥12k`, for axes. */
  compactMoney: (amount: number, currency: string): string =>
    `${amount < 0 ? '−' : ''}${symbol(currency)}${compact(Math.abs(amount) / 10 ** digitsOf(currency))}`,
  /** `Jan 6, 2027` */
  date,
  /** For a field: `Jan 6, 2027`, or `2027/01/06` in Japanese. */
  shortDate: (day: Day): string =>
    language() === 'ja' ? day.replace(/-/g, '/') : date(day),
  /** `Jan 6` */
  monthDay,
  /** `Wed, Jan 6` */
  weekdayDate: dates({ weekday: 'short', month: 'short', day: 'numeric' }),
  /** `Wed, Jan 6, 2027` */
  fullDate: dates({
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  }),
  /** `Dec 30, 2026 – Jan 2, 2027`; within one year it is named once. */
  range: ({ from, to }: DayRange): string => {
    if (from === to) {
      return date(from);
    }
    if (from.slice(0, 4) !== to.slice(0, 4)) {
      return `${date(from)} – ${date(to)}`;
    }
    return language() === 'ja'
      ? `${date(from)} – ${monthDay(to)}`
      : `${monthDay(from)} – ${date(to)}`;
  },
  /** `January 2027` */
  month: (value: Month | Day): string => month(`${value.slice(0, 7)}-01`),
  /** `January` */
  monthName: (value: Month | Day): string =>
    monthName(`${value.slice(0, 7)}-01`),
  /** `Jan` */
  monthShort: (value: Month | Day): string =>
    monthShort(`${value.slice(0, 7)}-01`),
  /** From `HH:mm`. */
  time: (time: string): string => clock(`${A_SUNDAY}T${time}:00Z`),
  /** `3pm`, or `15` where the clock has 24 hours. */
  hour: (hours: number): string =>
    hour(`${A_SUNDAY}T${timeAt(hours, 0)}:00Z`)
      .replace(/\s/g, '')
      .toLowerCase(),
  weekday: (weekday: Weekday, width: keyof typeof weekdays = 'long'): string =>
    weekdays[width](addDays(A_SUNDAY, weekday)),
};
