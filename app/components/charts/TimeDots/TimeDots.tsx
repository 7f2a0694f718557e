import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { t } from 'i18next';
import { useUnistyles } from 'react-native-unistyles';

import { format } from '@config/format';
import type { Theme } from '@config/theme';
import { type DayRange, overlap } from '@domain/dates/days';
import type { Shape } from '@libs/drawing';

import { Stack } from '../../Stack/Stack';
import { AxisLabel } from '../AxisLabel/AxisLabel';
import { Legend, type LegendItem } from '../Legend/Legend';
import { type Picking, usePicked } from '../mark';
import { markTargets } from '../MarkTarget/MarkTarget';
import { NearestTarget } from '../MarkTarget/NearestTarget';
import { boxPath, circlePath, linePath, type Point } from '../paths';
import { ratingColor } from '../ratingColor';
import { Readout } from '../Readout/Readout';
import { type Drawing, Surface } from '../Surface/Surface';
import { timeTicks } from '../timeAxis';
import {
  boxOf,
  type Dot,
  layoutOf,
  type Placed,
  rowHeightOf,
  rowsOf,
  YEAR_ROOM,
} from './layout';
import { styles } from './styles';

type TimeDotsProps = Picking<Dot> & {
  range: DayRange;
  /** Oldest first, and at least one. */
  dots: readonly Dot[];
};

type Look = LegendItem & { stars: (number | null)[] };

/** What stays the same whichever dot is picked. */
type Placement = { placed: Placed[]; shapes: Shape[]; labels: ReactNode };

const FOOT = 20;
const TICK_ROOM = 46;
/** Earlier dots than these are reached by a tap nearby or by stepping. */
const MOST_TARGETS = 60;

const looksOf = (theme: Theme): Look[] => [
  ...[5, 4, 3].map(stars => ({
    label: `★ ${format.number(stars)}`,
    color: ratingColor(theme, stars),
    isRound: true,
    stars: [stars],
  })),
  {
    label: `★ ${format.number(1)}–${format.number(2)}`,
    color: ratingColor(theme, 2),
    stars: [1, 2],
  },
  {
    label: t('subject.unrated'),
    color: theme.colors.muted,
    look: 'ring',
    isRound: true,
    stars: [null],
  },
];

const placementOf = (
  range: DayRange,
  rows: readonly DayRange[],
  dots: readonly Dot[],
  width: number,
  theme: Theme,
): Placement => {
  const { colors } = theme;
  const { lines, placed, isCrowded } = layoutOf(rows, dots, width);
  const hasYears = lines.length > 1;
  const foot = rows.length * rowHeightOf(rows.length);
  const ticks = timeTicks(rows[0], Math.floor(width / TICK_ROOM));
  const shapesOf = ({ stars, color, look, isRound }: Look): Shape[] => {
    const some = placed.filter(({ mark }) => stars.includes(mark.rating));
    const path = (grow: number): string =>
      some
        .map(dot =>
          isRound
            ? circlePath(dot, dot.radius + grow)
            : boxPath(boxOf(dot, grow - 0.5), 2),
        )
        .join('');
    return [
      { path: isCrowded ? '' : path(1), color: colors.surface },
      look === 'ring'
        ? { path: path(-0.5), color, stroke: isCrowded ? 1 : 1.5 }
        : { path: path(0), color },
    ];
  };

  return {
    placed,
    shapes: [
      {
        path: ticks
          .map(({ day }) => lines[0].x(day))
          .map(x => linePath({ x, y: 0 }, { x, y: foot }))
          .join(''),
        color: colors.divider,
        stroke: 1,
      },
      {
        path: lines
          .map(({ days, x, y }) => {
            const { from, to } = overlap(days, range) ?? days;
            return linePath({ x: x(from), y }, { x: x(to), y });
          })
          .join(''),
        color: colors.line,
        stroke: 2,
      },
      ...looksOf(theme).reverse().flatMap(shapesOf),
    ],
    labels: [
      (hasYears ? lines : []).map(({ days, y }) => (
        <AxisLabel
          key={days.from}
          isBold
          align="left"
          text={days.from.slice(0, 4)}
          box={{ left: 0, top: y - 7, width: YEAR_ROOM }}
        />
      )),
      ticks.map(({ day, text, isYear }) => (
        <AxisLabel
          key={day}
          text={hasYears ? format.monthShort(day) : text}
          isBold={isYear && !hasYears}
          box={{ left: lines[0].x(day) - 28, top: foot + 6, width: 56 }}
        />
      )),
    ],
  };
};

/** Rated things on a time axis, so that their gaps show. A better one is stronger, a poor one square, and an unrated one hollow. */
export const TimeDots = ({
  range,
  dots,
  initialKey = dots[dots.length - 1].key,
  open,
}: TimeDotsProps): ReactNode => {
  const { theme } = useUnistyles();
  const [picked, pick] = usePicked(dots, initialKey);
  const { from, to } = range;
  const { rows, placements } = useMemo(
    () => ({
      rows: rowsOf({ from, to }, dots),
      placements: new Map<string, Placement>(),
    }),
    [from, to, dots],
  );
  const height = rows.length * rowHeightOf(rows.length) + FOOT;

  const drawAt = (width: number): Drawing => {
    const key = `${width} ${theme.isDark}`;
    const placement =
      placements.get(key) ?? placementOf(range, rows, dots, width, theme);
    placements.set(key, placement);
    const { placed, shapes, labels } = placement;
    const ring = placed.find(({ mark }) => mark === picked);
    const pickNear = (tap: Point): void => {
      const distance = (dot: Point): number =>
        Math.hypot(dot.x - tap.x, dot.y - tap.y);
      pick(placed.reduce((a, b) => (distance(b) < distance(a) ? b : a)).mark);
    };
    return {
      height,
      shapes,
      overlay: (
        <>
          {labels}
          {/* A view, so that picking a dot does not draw all the others again. */}
          {ring && <View style={[styles.ring, boxOf(ring, 4)]} />}
          <NearestTarget onPress={pickNear} />
          {markTargets(
            placed
              .slice(-MOST_TARGETS)
              .map(dot => ({ mark: dot.mark, box: boxOf(dot) })),
            picked,
            pick,
          )}
        </>
      ),
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={height} drawAt={drawAt} />
      <Legend
        items={looksOf(theme).filter(({ stars }) =>
          dots.some(({ rating }) => stars.includes(rating)),
        )}
      />
      <Readout mark={picked} open={open} steps={{ marks: dots, pick }} />
    </Stack>
  );
};
