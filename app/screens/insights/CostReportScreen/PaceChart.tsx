import type { ReactNode } from 'react';

import { t } from 'i18next';
import { useUnistyles } from 'react-native-unistyles';

import {
  ChartCard,
  type ColumnMark,
  type Line,
  LineChart,
} from '@components/charts';
import { amountText, layersText, rangeName } from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf, monthRange } from '@domain/dates/days';
import type { Baseline, Comparison } from '@domain/reports/comparison';
import { doubtAbout } from '@domain/reports/grounds';
import {
  MONTHS_TO_PROJECT,
  type Pace,
  runningMonth,
} from '@domain/reports/pace';
import { daysOf, rangeOf } from '@domain/reports/period';
import { spendingOf } from '@domain/reports/spending';
import type { Total } from '@domain/money/total';
import type { Report } from '@hooks/useReport';

import { moneyAxis } from '../columnMarks';

type PaceChartProps = {
  report: Report;
  pace: Pace;
  baseline: Baseline;
  comparison: Comparison;
};

type Other = { label: string; values: number[]; total: Total };

/** The month that another is held against, unless there are no grounds to compare them. */
const otherOf = (
  { report, pace, baseline, comparison }: PaceChartProps,
  length: number,
): Other | null => {
  const { ledger, viewer, counting } = report;
  const { spent, earlier, total } = comparison;
  if (!total) {
    return null;
  }
  if (baseline === 'usual') {
    return {
      label: t('insights.costs.usualMonth'),
      values: pace.usual,
      total: { ...spent, approximate: pace.approximate },
    };
  }
  const [{ period, range }] = earlier;
  const query = { ...counting, range: rangeOf(period) };
  const whole = spendingOf(ledger, viewer, query);
  const days = doubtAbout(ledger, viewer, query.range, whole)
    ? lengthOf(range)
    : length;
  return {
    label: rangeName(query.range),
    values: runningMonth(ledger, viewer, query, length).slice(0, days),
    total: whole,
  };
};

/** A month's running total against another month's or the usual one's, and where it is heading. */
export const PaceChart = (props: PaceChartProps): ReactNode => {
  const { report, pace, baseline, comparison } = props;
  const { period, counting } = report;
  const { spent } = comparison;
  const { colors } = useUnistyles().theme;
  const { running, course, months } = pace;
  const days = daysOf(monthRange(period.anchor));
  const other = otherOf(props, days.length);

  const marks = days.map((day, index): ColumnMark => {
    const range = { from: days[0], to: day };
    const mark = {
      key: day,
      title: format.range(range),
      tick: String(index + 1),
      detail:
        other && index < other.values.length
          ? t('insights.compare.byThen', {
              amounts: layersText([
                [other.label, amountText(other.values[index], other.total)],
              ]),
            })
          : undefined,
    };
    if (index < running.length) {
      return {
        ...mark,
        text: amountText(running[index], spent),
        query:
          running[index] !== 0
            ? { of: 'costs', ...counting, range }
            : undefined,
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
      label: rangeName(rangeOf(period)),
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
      label: other?.label ?? '',
      color: colors.text,
      look: 'dashed',
      values: other?.values ?? [],
    },
  ];

  const hintOf = (): string | undefined => {
    if (baseline !== 'usual' || comparison.doubt?.reason === 'noRate') {
      return undefined;
    }
    if (months < MONTHS_TO_PROJECT && running.length < days.length) {
      return t('insights.pace.tooEarly');
    }
    return other ? t('insights.pace.median', { count: months }) : undefined;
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
