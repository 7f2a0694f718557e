import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen, Section, Text } from '@components';
import { ChartCard, SignLegend } from '@components/charts';
import { countedName, doneText, joined } from '@components/reportWords';
import { format } from '@config/format';
import { rangeOf } from '@domain/reports/period';
import {
  ratesOf,
  routineHistories,
  sumTallies,
  talliesByMonth,
} from '@domain/reports/tasks';
import { useReport } from '@hooks/useReport';

import { CompletionBars } from '../CompletionBars';
import { Headline } from '../Headline';
import { ReportHead } from '../ReportHead';
import { RoutineCard, SIGNS } from './RoutineCard';

const OUTCOMES = ['onTime', 'late', 'skipped', 'missed'] as const;

export const TaskReportScreen = (): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer, period } = report;

  const range = rangeOf(period);
  const tally = sumTallies(talliesByMonth(ledger, viewer, range).values());
  const rates = ratesOf(tally);
  const routines = routineHistories(ledger, viewer, range);

  return (
    <ListScreen
      title={t('tasks.title')}
      header={
        <>
          <ReportHead report={report}>
            <Headline
              caption={countedName(period, viewer.today)}
              figure={
                rates.completion === null
                  ? t('insights.tasks.noneDue')
                  : t('insights.tasks.rate', {
                      percent: format.percent(rates.completion),
                    })
              }
              lines={[
                joined(
                  rates.counted > 0 && doneText(rates),
                  rates.onTime !== null &&
                    t('insights.tasks.onTime', {
                      percent: format.percent(rates.onTime),
                    }),
                ),
                tally.skipped > 0 &&
                  t('insights.tasks.skipped', {
                    number: format.number(tally.skipped),
                  }),
              ]}
            />
          </ReportHead>
          <ChartCard title={t('insights.tasks.completion')}>
            <CompletionBars report={report} />
          </ChartCard>
          <Section title={t('insights.tasks.routines')}>
            {routines.length > 0 && (
              <SignLegend
                items={OUTCOMES.map(outcome => ({
                  sign: SIGNS[outcome],
                  label: t(`insights.outcomes.${outcome}`),
                }))}
              />
            )}
          </Section>
        </>
      }
      empty={<Text tone="muted">{t('insights.empty.routines')}</Text>}
      items={routines}
      keyOf={routine => routine.seriesId}
      renderItem={routine => <RoutineCard routine={routine} range={range} />}
    />
  );
};
