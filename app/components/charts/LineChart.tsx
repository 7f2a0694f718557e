import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/skia';

import { type Axis, type ColumnMark, Columns, type Grid } from './Columns';
import type { Picking } from './mark';
import { circlePath, linePath } from './paths';

export type Line = {
  label: string;
  color: string;
  /** A solid line is the subject: it is shaded, and the picked point sits on it. */
  look: 'line' | 'dashed' | 'dotted';
  /** One for each mark, or null where the line has no point. */
  values: readonly (number | null)[];
};

type LineChartProps<M extends ColumnMark> = Picking<M> & {
  marks: readonly M[];
  lines: readonly Line[];
  axis: Axis;
  height?: number;
};

const DASHES: Record<Line['look'], Shape['dash']> = {
  line: undefined,
  dashed: [5, 6],
  dotted: [0.1, 6],
};

export const LineChart = <M extends ColumnMark>({
  lines,
  ...rest
}: LineChartProps<M>): ReactNode => {
  const { colors } = useUnistyles().theme;

  const shapesOf = (
    { values, color, look }: Line,
    { x, y }: Grid,
    picked: number,
  ): Shape[] => {
    const points = values.flatMap((value, index) =>
      value === null ? [] : [{ x: x(index), y: y(value), index }],
    );
    const stroke = {
      path: linePath(...points),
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
        path: linePath(
          ...points,
          { ...last, y: y(0) },
          { ...points[0], y: y(0) },
        ),
        color,
        opacity: 0.15,
      },
      stroke,
      { path: circlePath(dot, 7), color: colors.surface },
      { path: circlePath(dot, 5), color },
    ];
  };

  return (
    <Columns
      {...rest}
      values={lines.flatMap(line => line.values.map(value => value ?? 0))}
      legend={lines.length > 1 ? lines : []}
      draw={(grid, picked) =>
        [...lines].reverse().flatMap(line => shapesOf(line, grid, picked))
      }
    />
  );
};
