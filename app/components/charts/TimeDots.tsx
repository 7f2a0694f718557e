import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { format } from '@config/format';
import {
  type Day,
  type DayRange,
  daysBetween,
  lengthOf,
  overlap,
  yearRange,
} from '@domain/dates/days';
import { groupBy } from '@domain/group';
import type { Shape } from '@libs/skia';

import { Stack } from '../Stack/Stack';
import { AxisLabel } from './AxisLabel/AxisLabel';
import { Legend, type LegendItem } from './Legend/Legend';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { NearestTarget } from './MarkTarget/NearestTarget';
import { type Box, boxPath, circlePath, linePath, type Point } from './paths';
import { Readout } from './Readout/Readout';
import { type Drawing, Surface } from './Surface/Surface';
import { timeTicks } from './timeAxis';

/** A dot's area follows its `size`. */
type Dot = Mark & { day: Day; size: number; rating: number | null };

type TimeDotsProps = Picking<Dot> & {
  range: DayRange;
  /** Oldest first, and at least one. */
  dots: readonly Dot[];
};

type Placed = Point & { mark: Dot; radius: number };

const FOOT = 20;
const YEAR_ROOM = 36;
const TICK_ROOM = 52;
const EDGE = 12;
const LONGEST_ROW = 366;
const LEAST_RADIUS = 3;
const LARGEST_RADIUS = 10;
/** Past this many dots, they are reached by a tap nearby or by stepping. */
const MOST_TARGETS = 120;
/** How many earlier dots a new one makes way for. */
const NEIGHBOURS = 12;
/** The heights that a dot tries, as parts of the room above and below its line. */
const LANES = [0, -0.35, 0.35, -0.7, 0.7, -1, 1];
/** Dots above this share of the sizes are all the largest, so that one trip does not shrink every dinner. */
const FULL_SIZE = 0.95;

const boxOf = ({ x, y, radius }: Placed, scale: number = 1): Box => ({
  left: x - radius * scale,
  top: y - radius * scale,
  width: 2 * radius * scale,
  height: 2 * radius * scale,
});

/** One row, or for a longer range one for each year. A run of empty years is drawn as its last. */
const rowsOf = (range: DayRange, dots: readonly Dot[]): DayRange[] => {
  if (lengthOf(range) <= LONGEST_ROW) {
    return [range];
  }
  const years = [...dots.map(({ day }) => day), range.to].map(day =>
    Number(day.slice(0, 4)),
  );
  return [...new Set(years.flatMap(year => [year - 1, year]))]
    .filter(year => year >= years[0])
    .sort()
    .map(yearRange);
};

/** Each dot takes the lane nearest to the line where it is clear, or else the least crowded. */
const spread = (row: Placed[], room: number): void =>
  row.forEach((dot, index) => {
    const before = row.slice(Math.max(0, index - NEIGHBOURS), index);
    const heights = LANES.map(lane => dot.y + lane * (room - dot.radius));
    const clearances = heights.map(y =>
      before.reduce(
        (least, { x, y: other, radius }) =>
          Math.min(
            least,
            Math.hypot(x - dot.x, other - y) - radius - dot.radius,
          ),
        0,
      ),
    );
    dot.y = heights[clearances.indexOf(Math.max(...clearances))];
  });

/** Rated things on a time axis, so that their gaps show. A better one is stronger, a poor one hollow, and an unrated one square. */
export const TimeDots = ({
  range,
  dots,
  initialKey = dots[dots.length - 1].key,
  open,
}: TimeDotsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors, ratings } = useUnistyles().theme;
  const [picked, pick] = usePicked(dots, initialKey);
  const rows = rowsOf(range, dots);
  const height = rows.length === 1 ? 72 : rows.length <= 5 ? 46 : 36;
  const foot = rows.length * height;

  const looks: (LegendItem & { stars: (number | null)[] })[] = [
    ...[5, 4, 3].map((stars, index) => ({
      label: `★ ${format.number(stars)}`,
      color: ratings[index],
      stars: [stars],
    })),
    {
      label: `★ ${format.number(1)}–${format.number(2)}`,
      color: colors.muted,
      look: 'ring',
      stars: [1, 2],
    },
    { label: t('subject.unrated'), color: colors.unrated, stars: [null] },
  ];

  const drawAt = (width: number): Drawing => {
    const left = rows.length > 1 ? YEAR_ROOM + EDGE / 2 : EDGE;
    const x = (day: Day, row: DayRange): number =>
      left +
      ((daysBetween(row.from, day) + 0.5) / lengthOf(row)) *
        (width - left - EDGE);
    const middle = (index: number): number => (index + 0.5) * height;
    const byYear = groupBy(dots, ({ day }) =>
      rows.length > 1 ? day.slice(0, 4) : rows[0].from.slice(0, 4),
    );
    const crowd = Math.max(...[...byYear.values()].map(row => row.length));
    const largest = Math.max(
      LEAST_RADIUS + 1,
      Math.min(
        LARGEST_RADIUS,
        height / 4.5,
        0.4 * Math.sqrt((width * height) / crowd),
      ),
    );
    const sizes = dots.map(({ size }) => size).sort((a, b) => a - b);
    const full = sizes[Math.ceil(FULL_SIZE * (sizes.length - 1))];
    const radiusOf = (size: number): number =>
      full > 0
        ? Math.max(
            LEAST_RADIUS,
            largest * Math.sqrt(Math.max(0, Math.min(1, size / full))),
          )
        : Math.max(LEAST_RADIUS, largest * 0.6);
    const placed = rows.flatMap((row, index) => {
      const ofRow = (byYear.get(row.from.slice(0, 4)) ?? []).map(mark => ({
        mark,
        x: x(mark.day, row),
        y: middle(index),
        radius: radiusOf(mark.size),
      }));
      spread(ofRow, height / 2 - 2);
      return ofRow;
    });
    const circles = (some: Placed[], grow: number = 0): string =>
      some.map(dot => circlePath(dot, dot.radius + grow)).join('');
    const squares = (some: Placed[]): string =>
      some.map(dot => boxPath(boxOf(dot, 0.85), 2)).join('');
    const ticks = timeTicks(
      rows[0],
      Math.floor((width - left) / (rows.length > 1 ? 40 : TICK_ROOM)),
    );
    const pickNear = (tap: Point): void => {
      const distance = (dot: Point): number =>
        Math.hypot(dot.x - tap.x, dot.y - tap.y);
      pick(placed.reduce((a, b) => (distance(b) < distance(a) ? b : a)).mark);
    };

    return {
      height: foot + FOOT,
      shapes: [
        {
          path: ticks
            .map(({ day }) => x(day, rows[0]))
            .map(at => linePath({ x: at, y: 0 }, { x: at, y: foot }))
            .join(''),
          color: colors.divider,
          stroke: 1,
        },
        {
          path: rows
            .map((row, index) => {
              const { from, to } = overlap(row, range) ?? row;
              const y = middle(index);
              return linePath({ x: x(from, row), y }, { x: x(to, row), y });
            })
            .join(''),
          color: colors.line,
          stroke: 2,
        },
        ...[...looks].reverse().flatMap(({ stars, color, look }): Shape[] => {
          const some = placed.filter(({ mark }) => stars.includes(mark.rating));
          if (stars.includes(null)) {
            return [{ path: squares(some), color }];
          }
          return [
            { path: circles(some, 1), color: colors.surface },
            look === 'ring'
              ? { path: circles(some, -0.75), color, stroke: 1.5 }
              : { path: circles(some), color },
          ];
        }),
        {
          path: circles(
            placed.filter(({ mark }) => mark === picked),
            3,
          ),
          color: colors.text,
          stroke: 2,
        },
      ],
      overlay: [
        rows.length > 1 &&
          rows.map(({ from }, index) => (
            <AxisLabel
              key={from}
              isBold
              align="left"
              text={from.slice(0, 4)}
              box={{ left: 0, top: middle(index) - 7, width: YEAR_ROOM }}
            />
          )),
        ticks.map(({ day, text, isYear }) => (
          <AxisLabel
            key={day}
            text={rows.length > 1 ? format.monthShort(day) : text}
            isBold={isYear && rows.length === 1}
            box={{ left: x(day, rows[0]) - 28, top: foot + 6, width: 56 }}
          />
        )),
        <NearestTarget key="nearest" onPress={pickNear} />,
        markTargets(
          placed
            .slice(-MOST_TARGETS)
            .map(dot => ({ mark: dot.mark, box: boxOf(dot) })),
          picked,
          pick,
        ),
      ],
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={foot + FOOT} drawAt={drawAt} />
      <Legend
        items={looks.filter(({ stars }) =>
          dots.some(({ rating }) => stars.includes(rating)),
        )}
      />
      <Readout mark={picked} open={open} steps={{ marks: dots, pick }} />
    </Stack>
  );
};
