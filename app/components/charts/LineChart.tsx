import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/skia';

import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { type Axis, type ColumnMark, Columns, type Grid } from './Columns';
import type { Picking } from './mark';
import { circlePath, curvePath, linePath, type Point } from './paths';

export type Line = {
  label: string;
  color: string;
  /** A solid line is the subject: it is shaded, and the picked point sits on it. */
  look: 'line' | 'dashed' | 'dotted';
  isSmooth?: boolean;
  /** One for each mark, or null where the line has no point. */
  values: readonly (number | null)[];
};

/** A named point of the first line, at the mark with that index. */
type Pin = { index: number; text: string };

type LineChartProps<M extends ColumnMark> = Picking<M> & {
  marks: readonly M[];
  lines: readonly Line[];
  pins?: readonly Pin[];
  axis: Axis;
  height?: number;
};

const PIN_GAP = 9;

const DASHES: Record<Line['look'], Shape['dash']> = {
  line: undefined,
  dashed: [5, 6],
  dotted: [0.1, 6],
};

export const LineChart = <M extends ColumnMark>({
  lines,
  pins = [],
  ...rest
}: LineChartProps<M>): ReactNode => {
  const { colors } = useUnistyles().theme;

  const shapesOf = (
    { values, color, look, isSmooth }: Line,
    { x, y }: Grid,
    picked: number,
  ): Shape[] => {
    const points = values.flatMap((value, index) =>
      value === null ? [] : [{ x: x(index), y: y(value), index }],
    );
    const stroke = {
      path: (isSmooth ? curvePath : linePath)(...points),
      color,
      stroke: look === 'dashed' ? 1.5 : 3,
      dash: DASHES[look],
    };
    if (look !== 'line' || points.length === 0) {
      return [stroke];
    }
    const last = points[points.length - 1];
    const dot = points.find(({ index }) => index === picked) ?? last;
    return [
      {
        path: `${stroke.path}V${y(0)}H${points[0].x}Z`,
        color,
        opacity: 0.15,
      },
      stroke,
      { path: circlePath(dot, 7), color: colors.surface },
      { path: circlePath(dot, 5), color },
    ];
  };

  // Of the pins that share a mark, the last is shown.
  const shown = pins.filter(({ index }, at) => pins[at + 1]?.index !== index);
  const placeOf = ({ index }: Pin, { x, y }: Grid): Point => ({
    x: x(index),
    y: y(lines[0].values[index] ?? 0),
  });

  // A rising line leaves room above and to its left, and near the axis to its right.
  const labelOf = (pin: Pin, grid: Grid): ReactNode => {
    const { x, y } = placeOf(pin, grid);
    const width = widthOfLabels([pin.text]);
    const fitsLeft = x - width > grid.x(-0.5);
    return (
      <AxisLabel
        key={pin.index}
        isBold
        text={pin.text}
        tone="text"
        align={fitsLeft ? 'right' : 'left'}
        box={{
          left: fitsLeft ? x - width - PIN_GAP : x + PIN_GAP,
          top: fitsLeft ? y - 15 : y,
          width,
        }}
      />
    );
  };

  return (
    <Columns
      {...rest}
      values={lines.flatMap(line => line.values.map(value => value ?? 0))}
      legend={lines.length > 1 ? lines : []}
      annotate={grid => shown.map(pin => labelOf(pin, grid))}
      draw={(grid, picked) => [
        ...[...lines].reverse().flatMap(line => shapesOf(line, grid, picked)),
        ...shown.flatMap(pin => {
          const path = circlePath(placeOf(pin, grid), 4.5);
          return [
            { path, color: colors.gold },
            { path, color: colors.accentText, stroke: 1.5 },
          ];
        }),
      ]}
    />
  );
};
