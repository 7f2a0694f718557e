import { type Day, daysBetween, daysInMonth } from '../dates/days';
import { regionOf } from './currency';
import type { ReceiptHints } from './draft';
import { Tally } from './tally';

type Order = 'dmy' | 'mdy' | 'ymd';

/** The days that one printed date can mean, by the order of its parts. */
type Meanings = Partial<Record<Order, Day | null>>;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})[a-z]{0,6}`;
const YEAR = "'?((?:19|20)\\d\\d|\\d\\d(?![:\\d]))";

const ERA = /(令和|平成|\bR|\bH) ?(\d\d?|元) ?[年./] ?(\d\d?) ?[月./] ?(\d\d?)/;
const KANJI = /(\d{4}|\d\d) ?年 ?(\d\d?) ?月 ?(\d\d?)/;
const DAY_FIRST = new RegExp(
  `(?:^|\\D)(\\d\\d?)(?:st|nd|rd|th)?[ ./-]{0,2}${MONTH}[ .,/-]{0,2}${YEAR}`,
  'i',
);
const MONTH_FIRST = new RegExp(
  `\\b${MONTH}[ ./-]{0,2}(\\d\\d?)(?:st|nd|rd|th)?[ .,/-]{1,2}${YEAR}`,
  'i',
);
const NUMERIC =
  /(?:^|[^\d/-])(\d{4}|\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?((?:19|20)\d\d|\d\d?(?![\d/]))/g;

/** Thin slashes fade, or are read as ones and sevens. */
const FADED = /(?:^|[ :])(\d\d)[ /17]?(\d\d)[ /17]?(20\d\d)(?: |$)/;

const OTHER_DATE =
  /expir|\bexp\b|valid|until|\bdue\b|before|return by|\btel\b|期限|まで/i;
const LABELLED = /date|日付|日時|\d:\d\d|\d時/i;

/** An ISO 4217 code starts with its region's, so one table serves both. */
const ORDERS: Record<string, Order | null> = {
  US: 'mdy',
  PH: 'mdy',
  JP: 'ymd',
  CN: 'ymd',
  KR: 'ymd',
  TW: 'ymd',
  HU: 'ymd',
  CA: null,
};

export const dayFrom = (
  year: number | string,
  month: number | string,
  date: string,
): Day | null => {
  const fullYear = String(year).length === 2 ? `20${year}` : String(year);
  const yearMonth = `${fullYear}-${String(month).padStart(2, '0')}`;
  const isReal =
    /^\d{4}-(0[1-9]|1[0-2])$/.test(yearMonth) &&
    date.length <= 2 &&
    Number(date) >= 1 &&
    Number(date) <= daysInMonth(yearMonth);
  return isReal ? `${yearMonth}-${date.padStart(2, '0')}` : null;
};

const monthNumber = (name: string): number =>
  MONTHS.indexOf(name.toLowerCase()) + 1;

const spelledDay = (text: string): Day | null => {
  // Full-width digits are read with gaps between them.
  const line = text.replace(/[\d ]+[年月日]/g, part => part.replace(/ /g, ''));
  const era = ERA.exec(line);
  if (era) {
    const start = /令和|R/.test(era[1]) ? 2018 : 1988;
    return dayFrom(start + (Number(era[2]) || 1), era[3], era[4]);
  }
  const [kanji, us, uk] = [KANJI, MONTH_FIRST, DAY_FIRST].map(pattern =>
    pattern.exec(line),
  );
  return (
    (kanji && dayFrom(kanji[1], kanji[2], kanji[3])) ??
    (us && dayFrom(us[3], monthNumber(us[1]), us[2])) ??
    (uk && dayFrom(uk[3], monthNumber(uk[2]), uk[1]))
  );
};

const meaningsOf = (a: string, b: string, c: string): Meanings => ({
  dmy: dayFrom(c, b, a),
  mdy: dayFrom(c, a, b),
  ymd: dayFrom(a, b, c),
});

const fadedOn = (line: string): Meanings[] => {
  const match = FADED.exec(line);
  return match ? [meaningsOf(match[1], match[2], match[3])] : [];
};

const meaningsOn = (line: string): Meanings[] => {
  const day = spelledDay(line);
  return day
    ? [{ ymd: day }]
    : [...line.matchAll(NUMERIC)].map(([, a, , b, c]) => meaningsOf(a, b, c));
};

/** The currency says where a receipt is from; the locale, only where its reader is. */
export const usualOrder = ({
  currency,
  locale,
}: ReceiptHints): Order | null => {
  const region =
    currency?.slice(0, 2) ??
    regionOf(locale) ??
    (locale?.startsWith('ja') ? 'JP' : undefined);
  if (!region) {
    return null;
  }
  return region in ORDERS ? ORDERS[region] : 'dmy';
};

const choose = (meanings: Meanings, hints: ReceiptHints): Day | null => {
  const plausible = (day: Day | null | undefined): Day | null =>
    day && day >= '1990' && daysBetween(hints.today, day) <= 366 ? day : null;
  const order = usualOrder(hints);
  const { dmy, mdy, ymd } = meanings;
  const yearLast = new Set([dmy, mdy].map(plausible).filter(Boolean));
  if (order && meanings[order]) {
    return plausible(meanings[order]);
  }
  if (yearLast.size === 0) {
    return dmy || mdy ? null : plausible(ymd);
  }
  return yearLast.size === 1 ? [...yearLast][0] : null;
};

/** The day of purchase. `isFirm` tells that it was read more than once, with no rival. */
export const dateOf = (
  lines: string[],
  hints: ReceiptHints,
): { date: Day | null; isFirm: boolean } => {
  const tally = new Tally<Day>();
  for (const line of lines.filter(text => !OTHER_DATE.test(text))) {
    const clear = meaningsOn(line);
    const weight = (clear.length > 0 ? 2 : 0.5) + (LABELLED.test(line) ? 1 : 0);
    for (const meanings of clear.length > 0 ? clear : fadedOn(line)) {
      const day = choose(meanings, hints);
      if (day) {
        tally.add(day, weight);
      }
    }
  }
  return { date: tally.winner(1.5, 1), isFirm: tally.winner(4, 4) !== null };
};
