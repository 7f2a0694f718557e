import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/drawing';

import { Stack } from '../Stack/Stack';
import { AxisLabel, centredOn, widthOfLabels } from './AxisLabel/AxisLabel';
import { Legend, type LegendItem } from './Legend/Legend';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { boxPath, linePath } from './paths';
import { Readout } from './Readout/Readout';
import { linearTicks } from './scale';
import { type Drawing, Surface } from './Surface/Surface';

/** A mark with a place along the foot: `Jan`, and under it `2027` where that changes. */
export type ColumnMark = Mark & { tick: string; era?: string };

export type Axis = {
  format: (value: number) => string;
  /** The least distance between two lines: 1 for counts. */
  leastStep?: number;
  /** A value that the axis reaches whatever the marks, such as 1 for a rate. */
  reach?: number;
};

/** Where things go: the middle of a column, and the height of a value. */
export type Grid = {
  x: (index: number) => number;
  y: (value: number) => number;
  slot: number;
};

type ColumnsProps<M extends ColumnMark> = Picking<M> & {
  marks: readonly M[];
  /** Every value that must fit. */
  values: readonly number[];
  axis: Axis;
  height?: number;
  /** Kept free at the right, for words beside the drawing. */
  endRoom?: number;
  legend?: readonly LegendItem[];
  draw: (grid: Grid, picked: number) => Shape[];
  /** Words that lie on the drawing. */
  annotate?: (grid: Grid) => ReactNode;
};

const TOP = 8;
const LINE = 14;
const STRIDES = [1, 2, 3, 4, 6, 12, 24, 60];

/** What bars and lines share: both axes, a target for each column, the legend and the readout. */
export const Columns = <M extends ColumnMark>({
  marks,
  values,
  axis,
  height = 180,
  endRoom = 0,
  legend = [],
  draw,
  annotate,
  initialKey,
  open,
}: ColumnsProps<M>): ReactNode => {
  const { colors } = useUnistyles().theme;
  const [picked, pick] = usePicked(marks, initialKey);
  const pickedIndex = picked ? marks.indexOf(picked) : -1;

  const drawAt = (width: number): Drawing => {
    const ticks = linearTicks(
      [...values, axis.reach ?? 0],
      axis.leastStep ?? 1,
    );
    const [low, high] = [ticks[0], ticks[ticks.length - 1]];
    const labelled = values.some(Boolean) || axis.reach ? ticks : [0];
    const left = widthOfLabels(labelled.map(axis.format));
    const foot = height - 6 - LINE * (marks.some(mark => mark.era) ? 2 : 1);
    const slot = (width - left - endRoom) / marks.length;
    const grid: Grid = {
      x: index => left + slot * (index + 0.5),
      y: value => foot - ((value - low) / (high - low)) * (foot - TOP),
      slot,
    };
    const columnAt = (index: number) => ({
      left: left + slot * index,
      top: 0,
      width: slot,
      height: foot,
    });
    const room = widthOfLabels(marks.map(mark => mark.tick));
    const stride = STRIDES.find(step => step * slot >= room) ?? marks.length;
    const anchor = Math.max(
      0,
      marks.findIndex(({ key }) => key === initialKey),
    );
    const named = marks.flatMap((mark, index) =>
      (index - anchor) % stride === 0 ? [{ mark, index }] : [],
    );
    const under = (index: number, row: number) => ({
      ...centredOn(grid.x(index), marks[index].tick, width),
      top: foot + 6 + row * LINE,
    });

    return {
      height,
      shapes: [
        {
          path: picked ? boxPath(columnAt(pickedIndex), 6, 0) : '',
          color: colors.well,
        },
        ...ticks.map(tick => ({
          path: linePath(
            { x: left, y: grid.y(tick) },
            { x: width - endRoom, y: grid.y(tick) },
          ),
          color: tick === 0 ? colors.line : colors.divider,
          stroke: 1,
        })),
        ...draw(grid, pickedIndex),
      ],
      overlay: [
        labelled.map(tick => (
          <AxisLabel
            key={tick}
            text={axis.format(tick)}
            align="right"
            box={{ left: -12, top: grid.y(tick) - LINE / 2, width: left + 6 }}
          />
        )),
        named.map(({ mark, index }) => (
          <AxisLabel
            key={mark.key}
            text={mark.tick}
            isBold={mark === picked}
            box={under(index, 0)}
          />
        )),
        named
          .filter(({ mark }, order) => mark.era !== named[order - 1]?.mark.era)
          .map(({ mark, index }) => (
            <AxisLabel
              key={mark.key}
              text={mark.era ?? ''}
              box={under(index, 1)}
            />
          )),
        annotate?.(grid),
        markTargets(
          marks.map((mark, index) => ({
            mark,
            box: { ...columnAt(index), height },
          })),
          picked,
          pick,
        ),
      ],
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={height} drawAt={drawAt} />
      <Legend items={legend} />
      <Readout mark={picked} open={open} steps={{ marks, pick }} />
    </Stack>
  );
};
