import { type ReactNode, useMemo } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import { format } from '@config/format';
import {
  type Day,
  type DayRange,
  monthOf,
  type Weekday,
} from '@domain/dates/days';
import { daysOf } from '@domain/reports/period';

import { Stack } from '../../Stack/Stack';
import { AxisLabel } from '../AxisLabel/AxisLabel';
import { type Mark, type Picking, usePicked } from '../mark';
import { markTargets } from '../MarkTarget/MarkTarget';
import { type Box, boxPath } from '../paths';
import { Readout } from '../Readout/Readout';
import { levelScale } from '../scale';
import { type Drawing, Surface } from '../Surface/Surface';
import { calendarLayout } from './layout';

/** A day's `value` sets how large and strong its square is. */
export type DayValue = Pick<Mark, 'text' | 'query'> & {
  value: number;
  color?: string;
  /** From 0 to 4, in place of the value's quartile. */
  level?: number;
};

/** A picked day's `key` is the day. */
type DayCalendarProps = Picking<Mark> & {
  /** A month, or several: a year fits. */
  range: DayRange;
  weekStart: Weekday;
  valueOf: (day: Day) => DayValue;
};

/** By level: how much of its cell a square fills, and how strongly. */
const FILLS = [0, 0.5, 0.66, 0.83, 1];
const STRENGTHS = [0, 0.5, 0.65, 0.82, 1];

const shrunk = ({ left, top, width }: Box, side: number): Box => ({
  left: left + (width - side) / 2,
  top: top + (width - side) / 2,
  width: side,
  height: side,
});

export const DayCalendar = ({
  range: { from, to },
  weekStart,
  valueOf,
  initialKey,
  open,
}: DayCalendarProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const titles = useMemo(
    () =>
      daysOf({ from, to }).map(day => ({
        key: day,
        title: format.fullDate(day),
      })),
    [from, to],
  );
  const marks = titles.map(day => ({ ...day, ...valueOf(day.key) }));
  const [picked, pick] = usePicked<Mark>(
    marks,
    initialKey ?? marks.filter(mark => mark.value !== 0).pop()?.key ?? from,
  );
  const isMonth = monthOf(from) === monthOf(to);

  const drawAt = (width: number): Drawing => {
    const { height, size, months, days } = calendarLayout(
      { from, to },
      weekStart,
      width,
    );
    const levelOf = levelScale(marks.map(mark => mark.value));
    const cells = days
      .filter(({ day }) => day >= from && day <= to)
      .map(({ box }, index) => ({
        box,
        mark: marks[index],
        level: marks[index].level ?? levelOf(marks[index].value),
      }));
    const side = size * 0.88;
    const square = (box: Box, fill: number): string =>
      boxPath(shrunk(box, side * fill), size * fill * 0.24);

    return {
      height,
      shapes: [
        {
          path: cells.map(({ box }) => square(box, 1)).join(''),
          color: colors.well,
        },
        ...cells
          .filter(({ level }) => level > 0)
          .map(({ box, mark, level }) => ({
            path: square(box, FILLS[level]),
            color: mark.color ?? colors.accent,
            // A month's squares stay pale enough to read their dates on.
            opacity: STRENGTHS[level] * (isMonth ? 0.5 : 1),
          })),
        ...cells
          .filter(({ mark }) => mark === picked)
          .map(({ box }) => ({
            path: square(box, 1),
            color: colors.text,
            stroke: 1.5,
          })),
      ],
      overlay: [
        isMonth
          ? [0, 1, 2, 3, 4, 5, 6].map(column => (
              <AxisLabel
                key={column}
                text={format.weekday((weekStart + column) % 7, 'short')}
                box={{ left: column * size, top: 0, width: size }}
              />
            ))
          : months.map(({ month, ...box }) => (
              <AxisLabel
                key={month}
                text={format.monthShort(month)}
                align="left"
                isBold
                box={box}
              />
            )),
        isMonth &&
          cells.map(({ box, mark }) => (
            <AxisLabel
              key={mark.key}
              text={String(Number(mark.key.slice(8)))}
              tone="text"
              box={{ left: box.left, top: box.top + size / 2 - 7, width: size }}
            />
          )),
        markTargets(cells, picked, pick),
      ],
    };
  };

  const readout = <Readout mark={picked} open={open} steps={{ marks, pick }} />;

  // A year is taller than the room on a phone, so its readout comes first.
  return (
    <Stack gap={10}>
      {!isMonth && readout}
      <Surface height={isMonth ? 240 : 400} drawAt={drawAt} />
      {isMonth && readout}
    </Stack>
  );
};
