import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@components';
import { ChartCard } from '@components/charts';
import { countedName } from '@components/reportWords';
import { monthsWithRecords } from '@domain/ledger/table';
import { costSummary } from '@domain/reports/costs';
import { useReport } from '@hooks/useReport';

import { RangeRateOffer } from '../../rates/RateOffer';
import { CompletionBars } from '../CompletionBars';
import { EventBars } from '../EventBars';
import { AddButton } from '../Nudge';
import { ReportHead } from '../ReportHead';
import { SpendingBars } from '../SpendingBars';
import { CategoryDonut } from './CategoryDonut';
import { Glance } from './Glance';
import { Questions } from './Questions';

type OverviewProps = { header: ReactElement };

export const Overview = ({ header }: OverviewProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;

  const linkTo = (route: 'CostReport' | 'EventReport' | 'TaskReport') => ({
    label: t('insights.report'),
    onPress: () => navigation.navigate(route),
  });

  if (
    [ledger.costs, ledger.events, ledger.tasks].every(
      table => monthsWithRecords(table).length === 0,
    )
  ) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon="stats-chart-outline"
          title={t('insights.empty.title')}
          hint={t('insights.empty.hint')}>
          <AddButton kind="cost" />
          <AddButton kind="event" />
          <AddButton kind="task" />
        </EmptyState>
      </Screen>
    );
  }

  const summary = costSummary(ledger, viewer, period, counting);
  return (
    <Screen>
      {header}
      <ReportHead report={report}>
        <Glance report={report} summary={summary} />
        <RangeRateOffer range={summary.range} />
        <Questions report={report} />
      </ReportHead>
      <ChartCard
        title={t('insights.costs.monthly')}
        link={linkTo('CostReport')}>
        <SpendingBars report={report} />
      </ChartCard>
      <ChartCard
        title={t('insights.costs.byCategory')}
        hint={countedName(period, viewer.today)}
        link={linkTo('CostReport')}>
        <CategoryDonut report={report} summary={summary} />
      </ChartCard>
      <ChartCard
        title={t('insights.events.monthly')}
        link={linkTo('EventReport')}>
        <EventBars report={report} />
      </ChartCard>
      <ChartCard
        title={t('insights.tasks.completion')}
        link={linkTo('TaskReport')}>
        <CompletionBars report={report} />
      </ChartCard>
    </Screen>
  );
};
