import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/skia';

import { Stack } from '../Stack/Stack';
import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { NearestTarget } from './MarkTarget/NearestTarget';
import {
  alignOf,
  boxAround,
  type Disc,
  placeNames,
  widthOfName,
} from './names';
import { boxPath, circlePath, linePath, type Point } from './paths';
import { Readout } from './Readout/Readout';
import { logScale } from './scale';
import { type Drawing, Surface } from './Surface/Surface';

/** `row` is an index into `rows`. A dot's area grows with its `size`, which is 1 at least. */
type Dot = Mark & { value: number; row: number; size: number };

type DotChartProps = Picking<Dot> & {
  /** In order of importance: the first are sure to be named, and the others where there is room. */
  dots: readonly Dot[];
  /** The rows' labels, from the top. */
  rows: readonly string[];
  formatValue: (value: number) => string;
};

const ROWS_HEIGHT = 240;
const [LEAST_ROW, MOST_ROW] = [52, 96];
const FOOT = 22;
const [LEAST_RADIUS, MOST_RADIUS] = [5, 14];
const RING = 4;
const [SURE_NAMES, MOST_NAMES] = [4, 24];
const WIDEST_NAME = 124;
/** Past this many dots, the rest are reached by a tap nearby or by stepping. */
const MOST_TARGETS = 60;
/** Dots are dealt into see-through layers, so that a crowd of them is darker. */
const LAYERS = [0, 1, 2, 3, 4, 5, 6];
const GOLDEN_RATIO = 0.618034;

/** Named dots in rows, on a scale of powers of ten so that a coffee and a trip both fit. */
export const DotChart = ({
  dots,
  rows,
  formatValue,
  initialKey,
  open,
}: DotChartProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const marks = [...dots].sort((a, b) => a.row - b.row || a.value - b.value);
  const [picked, pick] = usePicked(marks, initialKey);
  const rowHeight = Math.max(
    LEAST_ROW,
    Math.min(MOST_ROW, ROWS_HEIGHT / rows.length),
  );
  const foot = rows.length * rowHeight;

  const sceneAt = (width: number): Drawing => {
    const left = widthOfLabels(rows);
    const { x, ticks } = logScale(
      dots.map(dot => dot.value),
      left,
      width,
    );
    const largest = dots.reduce((most, dot) => Math.max(most, dot.size), 1);
    const unit = Math.min(LEAST_RADIUS, MOST_RADIUS / Math.sqrt(largest));
    // Neighbours fan out within their row, so that they do not hide each other.
    const discs = new Map(
      marks.map((dot, index): [Dot, Disc] => [
        dot,
        {
          x: x(dot.value),
          y:
            (dot.row + 0.18 + ((0.5 + index * GOLDEN_RATIO) % 1) * 0.64) *
            rowHeight,
          radius: Math.max(LEAST_RADIUS - 1, unit * Math.sqrt(dot.size)),
        },
      ]),
    );
    const discOf = (dot: Dot): Disc => discs.get(dot) as Disc;
    const pathOf = (dot: Dot, grown: number = 0): string =>
      circlePath(discOf(dot), discOf(dot).radius + grown);
    const pickAt = (tap: Point): void => {
      const far = (dot: Dot): number =>
        Math.hypot(discOf(dot).x - tap.x, discOf(dot).y - tap.y);
      pick(marks.reduce((best, dot) => (far(dot) < far(best) ? dot : best)));
    };

    const order = picked
      ? [picked, ...dots.filter(dot => dot !== picked)]
      : dots;
    const names = placeNames(
      order.map(dot => ({
        ...discOf(dot),
        radius: discOf(dot).radius + (dot === picked ? RING : 0),
      })),
      order
        .slice(0, MOST_NAMES)
        .map(dot => Math.min(WIDEST_NAME, widthOfName(dot.title))),
      { left, top: 0, width: width - left, height: foot },
      SURE_NAMES,
    ).flatMap((box, index) => (box ? { box, dot: order[index] } : []));
    const isCrowd = dots.length > MOST_NAMES;
    let free = -Infinity;
    const labelled = ticks.filter(tick => {
      const half = widthOfLabels([formatValue(tick)]) / 2;
      const fits = x(tick) - half >= free && x(tick) + half <= width + 12;
      free = fits ? x(tick) + half : free;
      return fits;
    });
    const ring: Shape[] = picked
      ? [
          { path: pathOf(picked, RING), color: colors.surface },
          { path: pathOf(picked), color: colors.text },
          { path: pathOf(picked, RING - 1), color: colors.text, stroke: 1.5 },
        ]
      : [];

    return {
      height: foot + FOOT,
      shapes: [
        {
          path: [
            ...rows.map((_, row) =>
              linePath(
                { x: 0, y: (row + 1) * rowHeight },
                { x: width, y: (row + 1) * rowHeight },
              ),
            ),
            ...labelled.map(tick =>
              linePath({ x: x(tick), y: 0 }, { x: x(tick), y: foot }),
            ),
          ].join(''),
          color: colors.divider,
          stroke: 1,
        },
        ...LAYERS.map(layer => ({
          path: marks
            .filter((_, index) => index % LAYERS.length === layer)
            .map(dot => pathOf(dot))
            .join(''),
          color: colors.accent,
          opacity: isCrowd ? 0.35 : 0.8,
        })),
        {
          path: names.map(({ box }) => boxPath(box, 5)).join(''),
          color: colors.surface,
          opacity: 0.85,
        },
        {
          path: names.map(({ dot }) => pathOf(dot)).join(''),
          color: colors.accentText,
          stroke: 1.5,
        },
        ...ring,
      ],
      overlay: (
        <>
          {rows.map((label, row) => (
            <AxisLabel
              key={label}
              text={label}
              align="left"
              box={{ left: 0, top: (row + 0.5) * rowHeight - 7, width: left }}
            />
          ))}
          {labelled.map(tick => (
            <AxisLabel
              key={tick}
              text={formatValue(tick)}
              box={{ left: x(tick) - 32, top: foot + 6, width: 64 }}
            />
          ))}
          {names.map(({ box, dot }) => (
            <AxisLabel
              key={dot.key}
              text={dot.title}
              tone="text"
              isBold={dot === picked}
              align={alignOf(box, discOf(dot))}
              box={box}
            />
          ))}
          <NearestTarget onPress={pickAt} />
          {markTargets(
            dots
              .slice(0, MOST_TARGETS)
              .map(mark => ({ mark, box: boxAround(discOf(mark)) })),
            picked,
            pick,
          )}
        </>
      ),
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={foot + FOOT} drawAt={sceneAt} />
      <Readout mark={picked} open={open} steps={{ marks, pick }} />
    </Stack>
  );
};
