import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { ChartCard, TrendBars } from '@components/charts';
import { amountText } from '@components/reportWords';
import { format } from '@config/format';
import { addMonths } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import type { CostHistory } from '@domain/subjects/costs';
import { useCategories } from '@hooks/useCategories';

import { moneyAxis, namesOf } from '../columnMarks';
import type { SubjectView } from './view';
import { halvesText } from './words';

type CostBarsProps = { view: SubjectView; history: CostHistory };

/** Bars over time with their trend, and last year behind them. */
export const CostBars = ({
  view: { conditions, span },
  history: { columns, monthly, spent },
}: CostBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const categories = useCategories();
  const color = conditions.category
    ? categories.color(conditions.category)
    : colors.accent;

  const bars = columns.map(column => {
    const { spent: total, ahead, lastYear, trend, range, key } = column;
    return {
      ...namesOf(column),
      text: format.total(total),
      detail: lastYear
        ? `${format.month(addMonths(key, -12))}: ${format.total(lastYear)}`
        : undefined,
      query: hasMoney(total)
        ? { of: 'costs' as const, ...conditions, range }
        : undefined,
      value: total.amount,
      ahead,
      behind: lastYear && lastYear.amount,
      // A line that would run below zero starts where it leaves it.
      trend: trend || null,
    };
  });
  const filled = bars.filter(bar => bar.query);

  return (
    <ChartCard
      title={t('subject.overTime')}
      hint={
        (monthly &&
          halvesText(monthly, average =>
            amountText(Math.round(average), { ...spent, ...monthly }),
          )) ||
        (filled.length === 1 && columns[0].months.length > 0
          ? t('insights.sparse.costs')
          : undefined)
      }>
      <TrendBars
        bars={bars}
        axis={moneyAxis(spent.currency)}
        color={color}
        initialKey={span.unit === 'month' ? span.anchor : filled.pop()?.key}
      />
    </ChartCard>
  );
};
