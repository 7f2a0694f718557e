import { format } from '@config/format';
import {
  type Day,
  type DayRange,
  lengthOf,
  monthsOf,
} from '@domain/dates/days';
import { daysOf } from '@domain/reports/period';

type TimeTick = { day: Day; text: string; isYear: boolean };

const MONTH_STRIDES = [1, 2, 3, 6, 12, 24, 60, 120, 600];
const LONGEST_IN_DAYS = 70;

/** At most `most` days to name along a range: dates for a short one, else months, and January by its year. */
export const timeTicks = (range: DayRange, most: number): TimeTick[] => {
  if (lengthOf(range) <= LONGEST_IN_DAYS) {
    const stride = Math.ceil(lengthOf(range) / most);
    return daysOf(range)
      .filter((_, index) => index % stride === 0)
      .map(day => ({ day, text: format.monthDay(day), isYear: false }));
  }
  const months = monthsOf(range).filter(month => `${month}-01` >= range.from);
  const stride =
    MONTH_STRIDES.find(each => months.length / each <= most) ?? months.length;
  return months.flatMap(month => {
    const [year, number] = month.split('-').map(Number);
    const isYear = number === 1;
    const text = isYear ? String(year) : format.monthShort(month);
    return (year * 12 + number - 1) % stride === 0
      ? { day: `${month}-01`, text, isYear }
      : [];
  });
};
