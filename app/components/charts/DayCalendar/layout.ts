import {
  type Day,
  type DayRange,
  daysInMonth,
  type Month,
  monthsOf,
  type Weekday,
  weekdayOf,
} from '@domain/dates/days';

import type { Box } from '../paths';

type CalendarLayout = {
  height: number;
  /** The side of a day's cell. */
  size: number;
  months: { month: Month; left: number; top: number; width: number }[];
  days: { day: Day; box: Box }[];
};

const HEADING = 18;
const GUTTER = 10;
const MONTHS_ACROSS = 3;

/** One month fills the width, and more stand three abreast. */
export const calendarLayout = (
  range: DayRange,
  weekStart: Weekday,
  fullWidth: number,
): CalendarLayout => {
  const all = monthsOf(range);
  const across = all.length === 1 ? 1 : MONTHS_ACROSS;
  const width = (fullWidth - GUTTER * (across - 1)) / across;
  const size = width / 7;
  const layout: CalendarLayout = { height: 0, size, months: [], days: [] };
  let top = 0;
  all.forEach((month, index) => {
    if (index > 0 && index % across === 0) {
      top = layout.height + GUTTER;
    }
    const left = (index % across) * (width + GUTTER);
    const offset = (weekdayOf(`${month}-01`) - weekStart + 7) % 7;
    layout.months.push({ month, left, top, width });
    for (let date = 1; date <= daysInMonth(month); date += 1) {
      const place = offset + date - 1;
      const box = {
        left: left + (place % 7) * size,
        top: top + HEADING + Math.floor(place / 7) * size,
        width: size,
        height: size,
      };
      layout.days.push({
        day: `${month}-${String(date).padStart(2, '0')}`,
        box,
      });
      layout.height = Math.max(layout.height, Math.ceil(box.top + size));
    }
  });
  return layout;
};
