import {
  type Day,
  dayNumber,
  type DayRange,
  lengthOf,
  yearRange,
} from '@domain/dates/days';
import { groupBy } from '@domain/group';

import type { Mark } from '../mark';
import type { Box, Point } from '../paths';

/** A dot's area follows its `size`. */
export type Dot = Mark & { day: Day; size: number; rating: number | null };

export type Placed = Point & { mark: Dot; radius: number };

/** A stretch of time, the height of its line, and where a day lies on it. */
type Line = { days: DayRange; y: number; x: (day: Day) => number };

export type Layout = { lines: Line[]; placed: Placed[]; isCrowded: boolean };

export const YEAR_ROOM = 36;
const EDGE = 12;
const LONGEST_LINE = 366;
const LARGEST_RADIUS = 10;
/** With this many dots on a line, they are drawn smaller and plainer. */
const CROWD = 120;
/** How many earlier dots a new one makes way for. */
const NEIGHBOURS = 8;
/** The heights that a dot tries, as parts of the room above and below its line. */
const LANES = [0, -0.35, 0.35, -0.7, 0.7, -1, 1];
/** Dots above this share of the sizes are all the largest, so that one trip does not shrink every dinner. */
const FULL_SIZE = 0.95;

/** One line, or for a longer range one for each year. A run of empty years is drawn as its last. */
export const rowsOf = (range: DayRange, dots: readonly Dot[]): DayRange[] => {
  if (lengthOf(range) <= LONGEST_LINE) {
    return [range];
  }
  const years = [
    ...new Set([...dots, { day: range.to }].map(({ day }) => day.slice(0, 4))),
  ].map(Number);
  return [...new Set(years.flatMap(year => [year - 1, year]))]
    .filter(year => year >= years[0])
    .map(yearRange);
};

export const rowHeightOf = (count: number): number =>
  count === 1 ? 72 : count <= 5 ? 46 : 36;

export const boxOf = ({ x, y, radius }: Placed, grow: number = 0): Box => ({
  left: x - radius - grow,
  top: y - radius - grow,
  width: 2 * (radius + grow),
  height: 2 * (radius + grow),
});

/** Quarters are exact in binary, which keeps the paths' numbers short. */
const snap = (value: number): number => Math.round(value * 4) / 4;

/** Each dot takes the lane nearest to the line where it is clear, or else the least crowded. */
const spread = (row: Placed[], room: number): void =>
  row.forEach((dot, index) => {
    const before = row.slice(Math.max(0, index - NEIGHBOURS), index);
    const middle = dot.y;
    let best = -Infinity;
    for (const lane of LANES) {
      const y = snap(middle + lane * (room - dot.radius));
      let clearance = 0;
      for (const other of before) {
        const apart = Math.sqrt((other.x - dot.x) ** 2 + (other.y - y) ** 2);
        clearance = Math.min(clearance, apart - other.radius - dot.radius);
      }
      if (clearance > best) {
        best = clearance;
        dot.y = y;
      }
      if (best === 0) {
        break;
      }
    }
  });

export const layoutOf = (
  rows: readonly DayRange[],
  dots: readonly Dot[],
  width: number,
): Layout => {
  const height = rowHeightOf(rows.length);
  const left = rows.length > 1 ? YEAR_ROOM + EDGE / 2 : EDGE;
  const lines = rows.map((days, index): Line => {
    const first = dayNumber(days.from);
    const perDay = (width - left - EDGE) / lengthOf(days);
    return {
      days,
      y: (index + 0.5) * height,
      x: day => snap(left + (dayNumber(day) - first + 0.5) * perDay),
    };
  });
  const byLine = groupBy(dots, ({ day }) =>
    lines.find(({ days }) => day <= days.to),
  );
  const crowd = Math.max(...[...byLine.values()].map(row => row.length));
  const least = crowd > CROWD ? 1.75 : 3;
  const largest = Math.min(
    LARGEST_RADIUS,
    height / 5.5,
    0.4 * Math.sqrt((width * height) / crowd),
  );
  const sizes = dots.map(({ size }) => size).sort((a, b) => a - b);
  const full = sizes[Math.ceil(FULL_SIZE * (sizes.length - 1))];
  const scaleOf = (size: number): number =>
    full > 0 ? Math.sqrt(Math.max(0, Math.min(1, size / full))) : 0.6;
  const placed = [...byLine].flatMap(([{ x, y }, marks]) => {
    const row = marks.map(mark => ({
      mark,
      x: x(mark.day),
      y,
      radius: snap(Math.max(least, largest * scaleOf(mark.size))),
    }));
    spread(row, height / 2 - 2);
    return row;
  });
  return { lines, placed, isCrowded: crowd > CROWD };
};
