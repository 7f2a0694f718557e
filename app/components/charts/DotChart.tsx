import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { Stack } from '../Stack/Stack';
import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { NearestTarget } from './MarkTarget/NearestTarget';
import { circlePath, linePath, type Point } from './paths';
import { Readout } from './Readout/Readout';
import { logTicks } from './scale';
import { type Drawing, Surface } from './Surface/Surface';

/** `value` is above zero, and `row` is an index into `rows`. */
type Dot = Mark & { value: number; row: number };

type DotChartProps = Picking<Dot> & {
  dots: readonly Dot[];
  /** The rows' labels, from the top. */
  rows: readonly string[];
  formatValue: (value: number) => string;
};

const ROW = 44;
const FOOT = 22;
const RADIUS = 5;
/** Past this many dots, the rest are reached by a tap nearby or by stepping. */
const MOST_TARGETS = 400;
/** The axis runs this many times past the dots, so that it always holds a round value. */
const MARGIN = 1.9;
/** Dots are dealt into see-through layers, so that a crowd of them is darker. */
const LAYERS = [0, 1, 2, 3, 4, 5, 6];
const GOLDEN_RATIO = 0.618034;

/** Dots in rows, on a scale of powers of ten so that a coffee and a trip both fit. */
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
  const foot = rows.length * ROW;

  const sceneAt = (width: number): Drawing => {
    const values = marks.map(dot => dot.value);
    const low = values.reduce((a, b) => Math.min(a, b)) / MARGIN;
    const high = values.reduce((a, b) => Math.max(a, b)) * MARGIN;
    const ticks = logTicks(low, high);
    const left = widthOfLabels(rows);
    const decade = (width - left - 8) / Math.log10(high / low);
    const x = (value: number): number =>
      left + Math.log10(value / low) * decade;
    // Neighbours fan out within their row, so that they do not hide each other.
    const points = marks.map(({ value, row }, index) => ({
      x: x(value),
      y: (row + 0.2 + ((0.5 + index * GOLDEN_RATIO) % 1) * 0.6) * ROW,
    }));
    const pickAt = (tap: Point): void => {
      const distances = points.map(point =>
        Math.hypot(point.x - tap.x, point.y - tap.y),
      );
      pick(
        marks[distances.indexOf(distances.reduce((a, b) => Math.min(a, b)))],
      );
    };
    const ring = picked && points[marks.indexOf(picked)];
    const stride = Math.ceil(
      (2 * widthOfLabels(ticks.map(formatValue))) / decade,
    );

    return {
      height: foot + FOOT,
      shapes: [
        {
          path: [
            ...rows.map((_, row) =>
              linePath(
                { x: 0, y: (row + 1) * ROW },
                { x: width, y: (row + 1) * ROW },
              ),
            ),
            ...ticks.map(tick =>
              linePath({ x: x(tick), y: 0 }, { x: x(tick), y: foot }),
            ),
          ].join(''),
          color: colors.divider,
          stroke: 1,
        },
        ...LAYERS.map(layer => ({
          path: points
            .filter((_, index) => index % LAYERS.length === layer)
            .map(point => circlePath(point, RADIUS))
            .join(''),
          color: colors.accent,
          opacity: points.length > LAYERS.length ? 0.6 : 1,
        })),
        { path: ring ? circlePath(ring, RADIUS) : '', color: colors.text },
        {
          path: ring ? circlePath(ring, RADIUS + 4) : '',
          color: colors.text,
          stroke: 2,
        },
      ],
      overlay: (
        <>
          {rows.map((label, row) => (
            <AxisLabel
              key={label}
              text={label}
              align="left"
              box={{ left: 0, top: (row + 0.5) * ROW - 7, width: left }}
            />
          ))}
          {ticks
            .filter((_, index) => index % stride === 0)
            .map(tick => (
              <AxisLabel
                key={tick}
                text={formatValue(tick)}
                box={{ left: x(tick) - 32, top: foot + 6, width: 64 }}
              />
            ))}
          <NearestTarget onPress={pickAt} />
          {markTargets(
            marks.slice(0, MOST_TARGETS).map((mark, index) => ({
              mark,
              box: {
                left: points[index].x - RADIUS,
                top: points[index].y - RADIUS,
                width: RADIUS * 2,
                height: RADIUS * 2,
              },
            })),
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
