import { type Day, dayFromNumber, dayNumber, twoDigits } from '../dates/days';
import { foldSearch } from '../fold';
import { LIMITS } from '../limits';

export type DateOrder = 'dmy' | 'mdy';

type Parts = { year: number | null; month: number; day: number };

/** What a cell says in each order. The two are the same where it leaves no doubt, and null where it is no date. */
export type WrittenDate = Record<DateOrder, Parts | null>;

const MONTHS = [
  'jan(uary?|vier|v)?',
  'feb(ruary?)?|fev(rier|r)?',
  'mar(ch|z|s)?|mrz',
  'apr(il)?|avr(il)?',
  'ma[yi]',
  'jun[ei]?|juin',
  'jul[yi]?|juil(let)?',
  'aug(ust)?|aout?',
  'sep(t|tember|tembre)?',
  'o[ck]t(ober|obre)?',
  'nov(ember|embre)?',
  'de[cz](ember|embre)?',
].map(names => new RegExp(`^(?:${names})$`));

const LONGEST = 40;
const TIME = /(?:[t\s,]+|\sat\s)\d\d?:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? |\s*\(.\)$/;
const NUMBERS =
  /^(\d{1,4})([-/.年月 ]) ?(\d\d?)(?:[-/.月 ] ?(\d{1,4}))?[.日]?$/;
const NAMED =
  /^(?:(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*([a-z]+)|([a-z]+)[-. ]*(\d\d?)(?:st|nd|rd|th)?)(?:[-/., ]+(\d\d|\d{4}))?\.?$/;
const REIWA = /^(?:令和|r)(\d\d?)(?=[年./])/;
const BEFORE_REIWA = 2018;

/** Spreadsheets count days from here. */
const SERIAL_START = dayNumber('1899-12-30');

/** Null for a day that no calendar has, or that lies outside the app's years. */
const dayAt = (year: number, { month, day }: Parts): Day | null => {
  const text = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return year >= LIMITS.firstYear &&
    year <= LIMITS.lastYear &&
    dayFromNumber(dayNumber(text)) === text
    ? text
    : null;
};

const A_LEAP_YEAR = 2000;

const partsOf = (
  year: string | undefined,
  month: string | number,
  day: string,
): Parts | null => {
  const century = year?.length === 2 ? (year < '70' ? 2000 : 1900) : 0;
  const parts = {
    year: year ? century + Number(year) : null,
    month: Number(month),
    day: Number(day),
  };
  return dayAt(parts.year ?? A_LEAP_YEAR, parts) ? parts : null;
};

const either = (dmy: Parts | null, mdy = dmy): WrittenDate | null =>
  dmy || mdy ? { dmy, mdy } : null;

/** The date in a cell, as written: a time or offset after it changes nothing. */
export const dateIn = (
  cell: string,
  isYearFirst: boolean = false,
): WrittenDate | null => {
  if (cell.length > LONGEST) {
    return null;
  }
  const text = foldSearch(cell)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(REIWA, (_, year) => String(BEFORE_REIWA + Number(year)))
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)(?:\d{6}(?:\[.*)?)?$/, '$1-$2-$3');
  const [, first, mark, second, third] = NUMBERS.exec(text) ?? [];
  if (first && third) {
    return first.length === 4 || (isYearFirst && third.length <= 2)
      ? either(partsOf(first, second, third))
      : // Nobody writes the month first with points.
        either(
          partsOf(third, second, first),
          mark === '.' ? undefined : partsOf(third, first, second),
        );
  }
  if (first) {
    const monthFirst = partsOf(undefined, first, second);
    const dayFirst = partsOf(undefined, second, first);
    if (mark === '.') {
      // Without its last point, `1.10` is an amount.
      return text.endsWith('.') ? either(dayFirst) : null;
    }
    return either(
      mark === '月' || isYearFirst ? monthFirst : dayFirst,
      monthFirst,
    );
  }
  const named = NAMED.exec(text);
  const month = MONTHS.findIndex(names =>
    names.test(named?.[2] ?? named?.[3] ?? ''),
  );
  return named && either(partsOf(named[5], month + 1, named[1] ?? named[4]));
};

/** In a column that is known to hold dates, a spreadsheet's count of days is one too. */
export const serialAsDay = (cell: string): string =>
  /^[2-6]\d{4}(?:[.,]\d+)?$/.test(cell)
    ? dayFromNumber(SERIAL_START + parseInt(cell, 10))
    : cell;

/** The order that most dates allow. Null when both do, and they differ. */
export const orderOf = (dates: readonly WrittenDate[]): DateOrder | null => {
  const lead =
    dates.filter(date => date.dmy).length -
    dates.filter(date => date.mdy).length;
  if (lead !== 0) {
    return lead > 0 ? 'dmy' : 'mdy';
  }
  return dates.every(({ dmy, mdy }) => dmy?.month === mdy?.month)
    ? 'dmy'
    : null;
};

const HALF_YEAR = 6;

/** Each row's day. Those with no year end in `lastYear`, and may run over New Year in either direction. */
export const daysOfRows = (
  dates: readonly (Parts | null | undefined)[],
  lastYear: number,
): (Day | null)[] => {
  let turns = 0;
  let latest = 0;
  let month: number | undefined;
  const turnsAt = dates.map(parts => {
    if (parts?.year === null) {
      const step = parts.month - (month ?? parts.month);
      turns -= Math.abs(step) > HALF_YEAR ? Math.sign(step) : 0;
      latest = Math.max(latest, turns);
      ({ month } = parts);
    }
    return turns;
  });
  return dates.map((parts, index) =>
    parts
      ? dayAt(parts.year ?? lastYear + turnsAt[index] - latest, parts)
      : null,
  );
};
