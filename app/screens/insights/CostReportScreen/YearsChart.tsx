import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint } from '@components';
import {
  ChartCard,
  type ColumnMark,
  type Line,
  LineChart,
} from '@components/charts';
import { amountText, layersText } from '@components/reportWords';
import { format } from '@config/format';
import {
  type Day,
  monthOf,
  monthRange,
  monthsOf,
  yearRange,
} from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import type { Baseline, Comparison } from '@domain/reports/comparison';
import { doubtAbout } from '@domain/reports/grounds';
import { type Period, sameDaysOf, upTo } from '@domain/reports/period';
import { spendingOf } from '@domain/reports/spending';
import {
  type RunningYear,
  runningYear,
  runningYears,
  stepOf,
  STEPS_A_MONTH,
  usualRunning,
} from '@domain/reports/years';
import type { Report } from '@hooks/useReport';

import { moneyAxis } from '../columnMarks';

type YearsChartProps = {
  report: Report;
  baseline: Baseline | undefined;
  comparison: Comparison;
};

const MOST_YEARS = 10;
const NAMED_YEARS = 3;

const yearAt = (year: string): Period => ({
  unit: 'year',
  anchor: `${year}-01`,
});

/** Each year's running total on one chart, with the year in view in front. */
export const YearsChart = ({
  report: { ledger, viewer, period, counting },
  baseline,
  comparison,
}: YearsChartProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;

  const year = (period.unit === 'all' ? viewer.today : period.anchor).slice(
    0,
    4,
  );
  if (year > viewer.today) {
    return null;
  }
  const own = runningYear(ledger, viewer, year, counting);
  const others = runningYears(ledger, viewer, year, counting, MOST_YEARS);
  if (others.length === 0 && !hasMoney(own.spent)) {
    return null;
  }

  const held = comparison.earlier.map(({ range }) => range.from.slice(0, 4));
  const usualYears = (baseline === 'usual' && comparison.total ? held : []).map(
    each =>
      others.find(other => other.year === each) ??
      runningYear(ledger, viewer, each, counting),
  );
  const usual = usualRunning(usualYears.map(each => each.running));
  const nameOf = (each: RunningYear): string =>
    each.isPartial ? `${each.year}*` : each.year;
  const lines: Line[] = [
    {
      label: nameOf(own),
      color: colors.accent,
      look: 'line',
      values: own.running,
    },
    ...others.map((other): Line => {
      const isHeld =
        baseline === 'lastYear' && comparison.total && other.year === held[0];
      return {
        label: nameOf(other),
        color: isHeld ? colors.text : colors.muted,
        look: isHeld ? 'dashed' : 'thin',
        values: other.running,
      };
    }),
  ];
  const usualName = t('insights.compare.usualYear.name');
  if (usual.length > 0) {
    lines.push({
      label: usualName,
      color: colors.text,
      look: 'dashed',
      values: usual,
    });
  }

  /** What the nearest years, and the usual one, had come to by a day's date. */
  const byThen = (day: Day): string => {
    if (own.isPartial) {
      return '';
    }
    const step = stepOf(day);
    const amounts = others.slice(0, NAMED_YEARS).flatMap(other => {
      const range = sameDaysOf(yearAt(other.year), yearAt(year), day);
      const spent = spendingOf(ledger, viewer, { ...counting, range });
      return doubtAbout(ledger, viewer, range, spent)
        ? []
        : [[other.year, format.total(spent)]];
    });
    if (usual.length > 0) {
      const approximate = usualYears.some(({ spent }) => spent.approximate);
      amounts.unshift([
        usualName,
        amountText(usual[step], { ...counting, approximate }),
      ]);
    }
    return amounts.length > 0
      ? t('insights.compare.byThen', { amounts: layersText(amounts) })
      : '';
  };

  const marks = monthsOf(yearRange(year)).map((month): ColumnMark => {
    const whole = { from: own.range.from, to: monthRange(month).to };
    const isAhead = month > monthOf(viewer.today);
    const range = isAhead ? whole : upTo(whole, viewer.today);
    const query = { of: 'costs', ...counting, range } as const;
    const spent = !isAhead && spendingOf(ledger, viewer, query);
    return {
      key: month,
      title: format.range(range),
      tick: format.monthShort(month),
      text: spent ? format.total(spent) : t('insights.costs.stillAhead'),
      // Worked out for the picked month alone.
      get detail() {
        return byThen(range.to);
      },
      query: spent && hasMoney(spent) ? query : undefined,
    };
  });

  return (
    <ChartCard
      title={t('insights.compare.years')}
      hint={
        usual.length > 0
          ? t('insights.compare.usualYear.median', { count: held.length })
          : t('insights.compare.yearsHint')
      }>
      <LineChart
        namesEnds={lines.length > 1}
        marks={marks}
        lines={lines}
        stepsPerMark={STEPS_A_MONTH}
        axis={moneyAxis(counting.currency)}
        height={220}
        initialKey={monthOf(own.range.to)}
      />
      {others.length > 0 && [own, ...others].some(each => each.isPartial) && (
        <Hint>{t('insights.compare.partial')}</Hint>
      )}
    </ChartCard>
  );
};
