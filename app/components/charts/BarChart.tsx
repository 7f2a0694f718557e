import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/drawing';

import { type Axis, type ColumnMark, Columns, type Grid } from './Columns';
import type { LegendItem } from './Legend/Legend';
import type { Picking } from './mark';
import { boxPath, linePath } from './paths';

/** A layer of a bar, in the accent colour unless it has its own. */
export type BarPart = { value: number; color?: string; isFaded?: boolean };

export type Bar = ColumnMark & {
  /** From the axis outward. None for an empty bar. */
  parts: readonly BarPart[];
  /** The height of the dashed line over this bar. */
  target?: number | null;
};

type BarChartProps<B extends Bar> = Picking<B> & {
  bars: readonly B[];
  axis: Axis;
  height?: number;
  legend?: readonly LegendItem[];
  /** Names the dashed line in the legend. */
  targetLabel?: string;
};

const WIDEST = 36;
const LEAST_HEIGHT = 2;

const totalOf = (bar: Bar): number =>
  bar.parts.reduce((sum, part) => sum + part.value, 0);

/** How far a bar reaches above the axis, or below it. */
const reachOf = (bar: Bar, sign: 1 | -1): number =>
  bar.parts.reduce((sum, { value }) => sum + (value * sign > 0 ? value : 0), 0);

const shapesOf = (
  bar: Bar,
  index: number,
  { x, y, slot }: Grid,
  accent: string,
): Shape[] => {
  const width = Math.min(WIDEST, slot * 0.68);
  const parts = bar.parts.filter(part => part.value !== 0);
  const reached = { above: 0, below: 0 };
  return parts.map(({ value, color = accent, isFaded }, layer) => {
    const side = value > 0 ? 'above' : 'below';
    const start = y(reached[side]);
    reached[side] += value;
    const isOuter = !parts
      .slice(layer + 1)
      .some(next => next.value * value > 0);
    const span = Math.abs(y(reached[side]) - start);
    // A hairline parts the layers, so that they read without their colours.
    const height =
      parts.length === 1
        ? Math.max(span, LEAST_HEIGHT)
        : span - (isOuter || span < 2 ? 0 : 0.75);
    const radius = isOuter ? 5 : 0;
    const box = {
      left: x(index) - width / 2,
      top: value > 0 ? start - height : start,
      width,
      height,
    };
    return {
      path: value > 0 ? boxPath(box, radius, 0) : boxPath(box, 0, radius),
      color,
      opacity: isFaded ? 0.35 : 1,
    };
  });
};

const targetPath = (bars: readonly Bar[], { x, y, slot }: Grid): string =>
  bars
    .map(({ target }, index) => {
      if (typeof target !== 'number') {
        return '';
      }
      const [from, to] = [-0.5, 0.5].map(side => ({
        x: x(index) + side * slot,
        y: y(target),
      }));
      return bars[index - 1]?.target === target
        ? `L${to.x} ${to.y}`
        : linePath(from, to);
    })
    .join('');

/** Bars, plain or stacked. The last one with a value is picked unless `initialKey` says otherwise. */
export const BarChart = <B extends Bar>({
  bars,
  legend = [],
  targetLabel,
  initialKey = bars.filter(totalOf).pop()?.key,
  ...rest
}: BarChartProps<B>): ReactNode => {
  const { colors } = useUnistyles().theme;
  return (
    <Columns
      {...rest}
      marks={bars}
      initialKey={initialKey}
      values={bars.flatMap(bar => [
        reachOf(bar, 1),
        reachOf(bar, -1),
        bar.target ?? 0,
      ])}
      legend={
        targetLabel
          ? [
              ...legend,
              { label: targetLabel, color: colors.text, look: 'dashed' },
            ]
          : legend
      }
      draw={grid => [
        ...bars.flatMap((bar, index) =>
          shapesOf(bar, index, grid, colors.accent),
        ),
        {
          path: targetPath(bars, grid),
          color: colors.text,
          stroke: 1.5,
          dash: [4, 5],
        },
      ]}
    />
  );
};
