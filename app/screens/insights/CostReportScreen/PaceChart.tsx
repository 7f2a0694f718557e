import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import {
  ChartCard,
  type ColumnMark,
  type Line,
  LineChart,
} from '@components/charts';
import { amountText, doubtText } from '@components/reportWords';
import { format } from '@config/format';
import { monthRange } from '@domain/dates/days';
import { MONTHS_TO_PROJECT, type Pace } from '@domain/reports/pace';
import { daysOf } from '@domain/reports/period';
import type { Total } from '@domain/money/total';
import type { Report } from '@hooks/useReport';

import { moneyAxis } from '../columnMarks';

type PaceChartProps = { report: Report; pace: Pace; spent: Total };

/** A month's running total against the usual month's, and where it is heading. */
export const PaceChart = ({
  report: { period, counting },
  pace,
  spent,
}: PaceChartProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const { running, usual, course, months, doubt } = pace;
  const days = daysOf(monthRange(period.anchor));

  const marks = days.map((day, index): ColumnMark => {
    const range = { from: days[0], to: day };
    const mark = {
      key: day,
      title: format.range(range),
      tick: String(index + 1),
    };
    if (index < running.length) {
      return {
        ...mark,
        text: amountText(running[index], spent),
        query:
          running[index] > 0 ? { of: 'costs', ...counting, range } : undefined,
      };
    }
    const heading = course[index];
    return {
      ...mark,
      text:
        typeof heading === 'number'
          ? t('insights.pace.about', {
              amount: format.money(heading, spent.currency),
            })
          : t('insights.costs.stillAhead'),
    };
  });
  const lines: Line[] = [
    {
      label: t('insights.pace.spent'),
      color: colors.accent,
      look: 'line',
      values: running,
    },
    {
      label: t('insights.pace.projected'),
      color: colors.accent,
      look: 'dotted',
      values: course,
    },
    {
      label: t('insights.costs.usualMonth'),
      color: colors.muted,
      look: 'dashed',
      values: usual,
    },
  ];

  const hintOf = (): string | undefined => {
    if (doubt && (months > 0 || doubt.reason === 'noRate')) {
      return doubtText(doubt);
    }
    if (months < MONTHS_TO_PROJECT && running.length < days.length) {
      return t('insights.pace.tooEarly');
    }
    return months > 0
      ? t('insights.pace.median', { count: months })
      : undefined;
  };

  return (
    <ChartCard title={t('insights.pace.title')} hint={hintOf()}>
      <LineChart
        marks={marks}
        lines={lines.filter(line => line.values.length > 0)}
        axis={moneyAxis(spent.currency)}
        initialKey={days[running.length - 1]}
      />
    </ChartCard>
  );
};
