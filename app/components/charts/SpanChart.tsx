import type { ReactNode } from 'react';

import { useUnistyles } from 'react-native-unistyles';

import {
  type Day,
  type DayRange,
  daysBetween,
  lengthOf,
} from '@domain/dates/days';

import { Stack } from '../Stack/Stack';
import { AxisLabel, centredOn, widthOfLabels } from './AxisLabel/AxisLabel';
import { type Mark, type Picking, usePicked } from './mark';
import { markTargets } from './MarkTarget/MarkTarget';
import { boxPath, linePath } from './paths';
import { Readout } from './Readout/Readout';
import { type Drawing, Surface } from './Surface/Surface';
import { timeTicks } from './timeAxis';

/** `label` is written on or beside the bar. */
type Span = Mark & { days: DayRange; label: string; color: string };

type SpanChartProps = Picking<Span> & {
  range: DayRange;
  spans: readonly Span[];
};

const ROW = 34;
const BAR = 22;
const FOOT = 20;
const LEAST_WIDTH = 8;
const TICK_ROOM = 52;

/** Stretches of time, each on a row of its own over one time axis. */
export const SpanChart = ({
  range,
  spans,
  initialKey = spans[0]?.key,
  open,
}: SpanChartProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const [picked, pick] = usePicked(spans, initialKey);
  const foot = spans.length * ROW;

  const drawAt = (width: number): Drawing => {
    const perDay = width / lengthOf(range);
    const x = (day: Day): number => daysBetween(range.from, day) * perDay;
    const ticks = timeTicks(range, Math.floor(width / TICK_ROOM));
    const rows = spans.map((mark, index) => {
      const length = Math.max(LEAST_WIDTH, lengthOf(mark.days) * perDay);
      const bar = {
        left: Math.min(x(mark.days.from), width - length),
        top: index * ROW + (ROW - BAR) / 2,
        width: length,
        height: BAR,
      };
      const room = widthOfLabels([mark.label]) + 4;
      const isInside = room <= length;
      const isAfter = bar.left + length + room <= width;
      const beside = isAfter ? bar.left + length + 6 : bar.left - room - 6;
      return {
        mark,
        bar,
        box: { left: 0, top: index * ROW, width, height: ROW },
        label: (
          <AxisLabel
            key={mark.key}
            text={mark.label}
            isBold
            tone={isInside ? 'onAccent' : 'text'}
            align={isInside ? 'center' : isAfter ? 'left' : 'right'}
            box={{
              left: isInside ? bar.left : beside,
              top: bar.top + BAR / 2 - 7,
              width: isInside ? length : room,
            }}
          />
        ),
      };
    });

    return {
      height: foot + FOOT,
      shapes: [
        ...rows
          .filter(({ mark }) => mark === picked)
          .map(({ box }) => ({ path: boxPath(box, 10), color: colors.well })),
        ...ticks.map(({ day, isYear }) => ({
          path: linePath({ x: x(day), y: 0 }, { x: x(day), y: foot }),
          color: isYear ? colors.line : colors.divider,
          stroke: 1,
        })),
        {
          path: linePath({ x: 0, y: foot }, { x: width, y: foot }),
          color: colors.line,
          stroke: 1,
        },
        ...rows.map(({ mark, bar }) => ({
          path: boxPath(bar, BAR / 2),
          color: mark.color,
        })),
      ],
      overlay: [
        ticks.map(({ day, text, isYear }) => (
          <AxisLabel
            key={day}
            text={text}
            isBold={isYear}
            box={{ ...centredOn(x(day), text, width), top: foot + 6 }}
          />
        )),
        rows.map(({ label }) => label),
        markTargets(rows, picked, pick),
      ],
    };
  };

  return (
    <Stack gap={10}>
      <Surface height={foot + FOOT} drawAt={drawAt} />
      <Readout mark={picked} open={open} steps={{ marks: spans, pick }} />
    </Stack>
  );
};
