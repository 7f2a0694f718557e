import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/drawing';

import { type Axis, type ColumnMark, Columns, type Grid } from './Columns';
import type { LegendItem } from './Legend/Legend';
import type { Picking } from './mark';
import { boxPath, linePath } from './paths';

type TrendBar = ColumnMark & {
  value: number;
  /** What of the value is still to come. It is drawn pale. */
  ahead: number;
  /** A year earlier. */
  behind: number | null;
  trend: number | null;
};

type TrendBarsProps = Picking<TrendBar> & {
  bars: readonly TrendBar[];
  axis: Axis;
  color: string;
};

const HEIGHT = 200;
const WIDEST = 36;
const LEAST_HEIGHT = 2;

/** Bars with their trend as a line. Last year's stand behind, a little to the left, so that both show. */
export const TrendBars = ({
  bars,
  color,
  ...rest
}: TrendBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const hasBehind = bars.some(bar => bar.behind);
  const legend: (LegendItem | false)[] = [
    hasBehind && {
      label: t('subject.aYearEarlier'),
      color: colors.placeholder,
      look: 'faded',
    },
    bars.some(bar => bar.ahead) && {
      label: t('insights.costs.stillAhead'),
      color,
      look: 'faded',
    },
    bars.some(bar => bar.trend !== null) && {
      label: t('subject.trend.line'),
      color: colors.text,
      look: 'line',
    },
  ];

  const draw = ({ x, y, slot }: Grid): Shape[] => {
    const width = Math.min(WIDEST, slot * (hasBehind ? 0.54 : 0.68));
    const shift = hasBehind ? width / 4 : 0;
    const barsOf = (valueOf: (bar: TrendBar) => number, side: number): string =>
      bars
        .map((bar, index) => {
          const value = valueOf(bar);
          const height = Math.max(LEAST_HEIGHT, Math.abs(y(value) - y(0)));
          const box = { left: x(index) + side - width / 2, width, height };
          if (value === 0) {
            return '';
          }
          return value > 0
            ? boxPath({ ...box, top: y(0) - height }, 4, 0)
            : boxPath({ ...box, top: y(0) }, 0, 4);
        })
        .join('');
    const trend = linePath(
      ...bars.flatMap((bar, index) =>
        bar.trend === null ? [] : { x: x(index) + shift, y: y(bar.trend) },
      ),
    );
    return [
      {
        path: barsOf(bar => bar.behind ?? 0, -shift),
        color: colors.placeholder,
        opacity: 0.35,
      },
      { path: barsOf(bar => bar.value, shift), color: colors.surface },
      { path: barsOf(bar => bar.value, shift), color, opacity: 0.35 },
      { path: barsOf(bar => bar.value - bar.ahead, shift), color },
      { path: trend, color: colors.surface, stroke: 4.5 },
      { path: trend, color: colors.text, stroke: 2 },
    ];
  };

  return (
    <Columns
      {...rest}
      marks={bars}
      height={HEIGHT}
      values={bars.flatMap(({ value, ahead, behind, trend }) => [
        value,
        value - ahead,
        behind ?? 0,
        trend ?? 0,
      ])}
      legend={legend.filter(item => item !== false)}
      draw={draw}
    />
  );
};
