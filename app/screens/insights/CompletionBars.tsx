import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint } from '@components';
import { type Bar, BarChart } from '@components/charts';
import { doneText, joined, layersText } from '@components/reportWords';
import { format } from '@config/format';
import { columnsOf, reachSoFar } from '@domain/reports/columns';
import {
  COUNTED_OUTCOMES,
  ratesOf,
  sumTallies,
  talliesByMonth,
} from '@domain/reports/tasks';
import type { Report } from '@hooks/useReport';

import { focusOf, namesOf } from './columnMarks';
import { Nudge } from './Nudge';

type CompletionBarsProps = { report: Report };

const RATE_AXIS = { format: format.percent, leastStep: 0.5, reach: 1 };

/** The task completion rate, month by month, on time and late. */
export const CompletionBars = ({ report }: CompletionBarsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const { ledger, viewer, period } = report;

  const byMonth = talliesByMonth(
    ledger,
    viewer,
    reachSoFar(period, viewer.today),
  );
  const { counted } = ratesOf(sumTallies(byMonth.values()));
  if (counted === 0) {
    return <Nudge kind="task" text={t('insights.empty.tasks')} />;
  }

  const layers = [
    { outcome: 'onTime', color: colors.good },
    { outcome: 'late', color: colors.gold },
  ] as const;
  const columns = columnsOf(period, viewer.today, byMonth.keys());
  const bars = columns.map((column): Bar => {
    const tally = sumTallies(column.months.map(month => byMonth.get(month)));
    const rates = ratesOf(tally);
    return rates.completion === null
      ? { ...namesOf(column), text: t('insights.tasks.noneDue'), parts: [] }
      : {
          ...namesOf(column),
          text: joined(format.percent(rates.completion), doneText(rates)),
          query: {
            of: 'tasks',
            range: column.range,
            outcomes: COUNTED_OUTCOMES,
          },
          detail: layersText(
            COUNTED_OUTCOMES.filter(outcome => tally[outcome] > 0).map(
              outcome => [
                t(`insights.outcomes.${outcome}`),
                format.number(tally[outcome]),
              ],
            ),
          ),
          parts: layers.map(({ outcome, color }) => ({
            value: tally[outcome] / rates.counted,
            color,
          })),
        };
  });

  return (
    <>
      <BarChart
        bars={bars}
        axis={RATE_AXIS}
        height={140}
        legend={layers.map(({ outcome, color }) => ({
          label: t(`insights.outcomes.${outcome}`),
          color,
        }))}
        initialKey={focusOf(columns, report)}
      />
      {counted === 1 && <Hint>{t('insights.sparse.tasks')}</Hint>}
    </>
  );
};
