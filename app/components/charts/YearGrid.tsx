import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { format } from '@config/format';
import {
  type Day,
  type DayRange,
  monthOf,
  monthRange,
  monthsOf,
  overlap,
} from '@domain/dates/days';

import { Stack } from '../Stack/Stack';
import { AxisLabel, widthOfLabels } from './AxisLabel/AxisLabel';
import { Legend, type LegendItem } from './Legend/Legend';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { type Box, boxPath, circlePath } from './paths';
import { Readout } from './Readout/Readout';
import { levelScale } from './scale';
import { type Drawing, Surface } from './Surface/Surface';

/** A day or a run of days: filled, outlined, or left plain. */
export type YearCell = Mark & {
  days: DayRange;
  look: 'filled' | 'outlined' | 'plain';
};

type YearGridProps = Picking<YearCell> & {
  /** Whole months. */
  range: DayRange;
  cells: readonly YearCell[];
  /** Days with something on them. The more, the larger the dot. */
  dots: readonly { day: Day; amount: number }[];
  /** Of the filled cells. */
  color: string;
  legend: readonly LegendItem[];
};

const HEAD = 18;
const ROW = 22;
const CELL = 17;
const DATES = [1, 5, 10, 15, 20, 25, 30];
/** By level, as a share of a day's width. */
const DOT_RADII = [0, 0.16, 0.2, 0.24, 0.28];

const dateOf = (day: Day): number => Number(day.slice(8));

/** Up to a year of days: a row for each month, and a column for each date. */
export const YearGrid = ({
  range,
  cells,
  dots,
  color,
  legend,
  initialKey = cells[cells.length - 1]?.key,
  open,
}: YearGridProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const [picked, pick] = usePicked(cells, initialKey);
  const months = monthsOf(range);
  const height = HEAD + months.length * ROW;

  const drawAt = (width: number): Drawing => {
    const names = months.map(month =>
      month.endsWith('-01') ? month.slice(0, 4) : format.monthShort(month),
    );
    const left = widthOfLabels(names);
    const slot = (width - left - 2) / 31;
    const boxOf = ({ from, to }: DayRange): Box => ({
      left: left + (dateOf(from) - 1) * slot + 0.75,
      top: HEAD + months.indexOf(monthOf(from)) * ROW + (ROW - CELL) / 2,
      width: (dateOf(to) - dateOf(from) + 1) * slot - 1.5,
      height: CELL,
    });
    const boxesOf = (days: DayRange): Box[] => {
      const shown = overlap(days, range) as DayRange;
      return monthOf(shown.from) === monthOf(shown.to)
        ? [boxOf(shown)]
        : monthsOf(shown).map(month =>
            boxOf(overlap(shown, monthRange(month)) as DayRange),
          );
    };
    const placed = cells.map(mark => ({ mark, boxes: boxesOf(mark.days) }));
    const pathOf = (has: (mark: YearCell) => boolean, inset = 0): string =>
      placed
        .flatMap(({ mark, boxes }) => (has(mark) ? boxes : []))
        .map(box =>
          boxPath(
            {
              left: box.left + inset,
              top: box.top + inset,
              width: box.width - 2 * inset,
              height: box.height - 2 * inset,
            },
            5 - inset,
          ),
        )
        .join('');
    const levelOf = levelScale(dots.map(({ amount }) => Math.abs(amount)));
    const dotsPath = (isOnFill: boolean): string =>
      dots
        .filter(
          ({ day }) =>
            isOnFill ===
            cells.some(
              ({ days, look }) =>
                look === 'filled' && days.from <= day && day <= days.to,
            ),
        )
        .map(({ day, amount }) => {
          const box = boxOf({ from: day, to: day });
          return circlePath(
            { x: box.left + box.width / 2, y: box.top + CELL / 2 },
            Math.min(slot, CELL) * DOT_RADII[levelOf(Math.abs(amount))],
          );
        })
        .join('');

    return {
      height,
      shapes: [
        {
          path: months
            .map(month => boxPath(boxOf(monthRange(month)), 5))
            .join(''),
          color: colors.well,
          opacity: 0.4,
        },
        { path: pathOf(({ look }) => look === 'plain'), color: colors.line },
        { path: pathOf(({ look }) => look === 'filled'), color },
        {
          path: pathOf(({ look }) => look === 'outlined', 0.5),
          color: colors.danger,
          opacity: 0.6,
          stroke: 1,
        },
        { path: dotsPath(true), color: colors.surface },
        { path: dotsPath(false), color: colors.muted },
        {
          path: pathOf(mark => mark === picked, -1.5),
          color: colors.text,
          stroke: 1.5,
        },
      ],
      overlay: [
        DATES.map(date => (
          <AxisLabel
            key={date}
            text={String(date)}
            box={{ left: left + (date - 0.5) * slot - 10, top: 0, width: 20 }}
          />
        )),
        months.map((month, row) => (
          <AxisLabel
            key={month}
            text={names[row]}
            align="left"
            isBold={month.endsWith('-01')}
            box={{ left: 0, top: HEAD + (row + 0.5) * ROW - 7, width: left }}
          />
        )),
        markTargets(
          placed.map(({ mark, boxes }) => ({
            mark,
            box: boxes.reduce((a, b) => (b.width > a.width ? b : a)),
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
      <Readout mark={picked} open={open} steps={{ marks: cells, pick }} />
    </Stack>
  );
};
