import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { groupBy } from '@domain/group';
import type { Shape } from '@libs/drawing';

import { Stack } from '../Stack/Stack';
import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { dotRows } from './dotRows';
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
  colorOf: (row: number) => string;
  formatValue: (value: number) => string;
};

const FOOT = 22;
const [LEAST_RADIUS, MOST_RADIUS] = [5, 13];
/** Past this many dots, they shrink. */
const FULL_SIZE_DOTS = 100;
const RING = 4;
const [SURE_NAMES, MOST_NAMES] = [3, 24];
const WIDEST_NAME = 170;
/** Past this many dots, the rest are reached by a tap nearby or by stepping. */
const MOST_TARGETS = 40;
/** Dots are dealt into see-through layers, so that a crowd of them is darker. */
const LAYERS = [0, 1, 2, 3, 4, 5, 6];

/** Named dots in rows, on a scale of powers of ten so that a coffee and a trip both fit. */
export const DotChart = ({
  dots,
  rows,
  colorOf,
  formatValue,
  initialKey,
  open,
}: DotChartProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const marks = [...dots].sort((a, b) => a.row - b.row || a.value - b.value);
  const [picked, pick] = usePicked(marks, initialKey);
  const { edges, heights, isCrowd } = dotRows(
    marks.map(dot => dot.row),
    rows.length,
  );
  const foot = edges[rows.length];

  const drawAt = (width: number): Drawing => {
    const left = widthOfLabels(rows);
    const { x, ticks } = logScale(
      dots.map(dot => dot.value),
      left,
      width,
    );
    const largest = dots.reduce((most, dot) => Math.max(most, dot.size), 1);
    const unit = Math.min(LEAST_RADIUS, MOST_RADIUS / Math.sqrt(largest));
    const shrink = Math.min(1, (FULL_SIZE_DOTS / dots.length) ** 0.4);
    const discs = new Map(
      marks.map((dot, index): [Dot, Disc] => [
        dot,
        {
          x: Math.round(x(dot.value)),
          y: Math.round(heights[index]),
          radius: Math.ceil(
            shrink * Math.max(LEAST_RADIUS - 1, unit * Math.sqrt(dot.size)),
          ),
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

    const ranked = picked
      ? [picked, ...dots.filter(dot => dot !== picked)]
      : dots;
    // In a crowd, a name that many dots share is written once.
    const named = ranked
      .slice(0, MOST_NAMES)
      .filter(
        (dot, index) =>
          !isCrowd ||
          ranked.findIndex(({ title }) => title === dot.title) === index,
      );
    const order = [...new Set([...named, ...ranked])];
    const names = placeNames(
      order.map(dot => ({
        ...discOf(dot),
        radius: discOf(dot).radius + (dot === picked ? RING : 0),
      })),
      named.map(dot =>
        Math.min(WIDEST_NAME, widthOfName(dot.title, dot === picked)),
      ),
      { left, top: 0, width: width - left, height: foot },
      SURE_NAMES,
    ).flatMap((box, index) => (box ? { box, dot: order[index] } : []));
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
          { path: pathOf(picked), color: colorOf(picked.row) },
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
                { x: 0, y: edges[row + 1] },
                { x: width, y: edges[row + 1] },
              ),
            ),
            ...labelled.map(tick =>
              linePath({ x: x(tick), y: 0 }, { x: x(tick), y: foot }),
            ),
          ].join(''),
          color: colors.divider,
          stroke: 1,
        },
        ...[...groupBy(marks, dot => dot.row)].flatMap(([row, some]) =>
          LAYERS.map(layer => ({
            path: some
              .filter((_, index) => index % LAYERS.length === layer)
              .map(dot => pathOf(dot))
              .join(''),
            color: colorOf(row),
            opacity: isCrowd ? 0.5 : 1,
          })),
        ),
        {
          path: names.map(({ box }) => boxPath(box, 5)).join(''),
          color: colors.surface,
          opacity: 0.85,
        },
        {
          path: isCrowd ? names.map(({ dot }) => pathOf(dot)).join('') : '',
          color: colors.text,
          stroke: 1.25,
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
              box={{
                left: 0,
                top: (edges[row] + edges[row + 1]) / 2 - 7,
                width: left,
              }}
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
      <Surface height={foot + FOOT} drawAt={drawAt} />
      <Readout mark={picked} open={open} steps={{ marks, pick }} />
    </Stack>
  );
};
