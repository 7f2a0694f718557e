import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/drawing';

import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { type Axis, type ColumnMark, Columns, type Grid } from './Columns';
import type { Picking } from './mark';
import { spreadApart } from './names';
import { circlePath, curvePath, linePath, type Point } from './paths';

export type Line = {
  label: string;
  color: string;
  /** A solid line is the subject: it is shaded, and the picked point sits on it. */
  look: 'line' | 'dashed' | 'dotted' | 'thin';
  isSmooth?: boolean;
  /** `stepsPerMark` for each mark, or null where the line has no point. */
  values: readonly (number | null)[];
};

/** A named point of the first line, at the mark with that index. */
type Pin = { index: number; text: string };

type LineChartProps<M extends ColumnMark> = Picking<M> & {
  marks: readonly M[];
  lines: readonly Line[];
  pins?: readonly Pin[];
  /** For lines that are finer than the marks, such as days within months. */
  stepsPerMark?: number;
  /** Names each line where it ends, in place of a legend. */
  namesEnds?: boolean;
  axis: Axis;
  height?: number;
};

const PIN_GAP = 9;
const ABOVE_END = 26;

const DASHES: Record<Line['look'], Shape['dash']> = {
  line: undefined,
  thin: undefined,
  dashed: [5, 6],
  dotted: [0.1, 6],
};

const STROKES: Record<Line['look'], number> = {
  line: 3,
  thin: 1.25,
  dashed: 1.5,
  dotted: 3,
};

export const LineChart = <M extends ColumnMark>({
  lines,
  pins = [],
  stepsPerMark = 1,
  namesEnds = false,
  ...rest
}: LineChartProps<M>): ReactNode => {
  const { colors } = useUnistyles().theme;

  const pointsOf = (
    { values }: Line,
    { x, y }: Grid,
  ): (Point & { index: number })[] =>
    values.flatMap((value, step) =>
      value === null
        ? []
        : {
            x: x((step + 0.5) / stepsPerMark - 0.5),
            y: y(value),
            index: Math.floor(step / stepsPerMark),
          },
    );

  const shapesOf = (line: Line, grid: Grid, picked: number): Shape[] => {
    const { color, look, isSmooth } = line;
    const points = pointsOf(line, grid);
    const stroke = {
      path: (isSmooth ? curvePath : linePath)(...points),
      color,
      stroke: STROKES[look],
      opacity: look === 'thin' ? 0.5 : 1,
      dash: DASHES[look],
    };
    if (look !== 'line' || points.length === 0) {
      return [stroke];
    }
    const last = points[points.length - 1];
    const dot = points.filter(({ index }) => index === picked).pop() ?? last;
    return [
      {
        path: `${stroke.path}V${grid.y(0)}H${points[0].x}Z`,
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

  const endRoom = namesEnds
    ? widthOfLabels(lines.map(line => line.label)) + PIN_GAP / 2
    : 0;
  const endNames = (grid: Grid): ReactNode => {
    const ends = lines.flatMap(line => {
      const end = pointsOf(line, grid).pop();
      return end ? { ...end, line } : [];
    });
    const atEdge = ends.filter(({ index }) => index === rest.marks.length - 1);
    const heights = spreadApart(
      atEdge.map(({ y }) => y),
      PIN_GAP,
      grid.y(0),
    );
    // A line that stops short is named above its end, clear of those that rise past it.
    const cornerOf = (end: (typeof ends)[number]) => {
      const y = heights[atEdge.indexOf(end)] ?? end.y;
      return atEdge.includes(end) || y < ABOVE_END
        ? { left: end.x + PIN_GAP, top: y - 7 }
        : { left: Math.max(grid.x(-0.5), end.x - endRoom), top: y - ABOVE_END };
    };
    return ends.map(end => (
      <AxisLabel
        key={end.line.label}
        text={end.line.label}
        align="left"
        isBold={end.line.look === 'line'}
        tone={end.line.look === 'line' ? 'accentText' : 'muted'}
        box={{ ...cornerOf(end), width: endRoom }}
      />
    ));
  };

  return (
    <Columns
      {...rest}
      values={lines.flatMap(line => line.values.map(value => value ?? 0))}
      endRoom={endRoom}
      legend={lines.length > 1 && !namesEnds ? lines : []}
      annotate={grid => [
        shown.map(pin => labelOf(pin, grid)),
        namesEnds && endNames(grid),
      ]}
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
