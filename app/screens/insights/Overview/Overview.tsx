import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Below, Button, Screen, SearchField, Stack } from '@components';
import { ChartCard } from '@components/charts';
import { countedName } from '@components/reportWords';
import { monthsWithRecords } from '@domain/ledger/table';
import { costSummary } from '@domain/reports/costs';
import { leadingCurrency } from '@domain/reports/spending';
import { useLedger } from '@hooks/useLedger';
import { useReport } from '@hooks/useReport';

import { ImportOffer } from '../../import/ImportOffer';
import { NothingYet } from '../../NothingYet';
import { RangeRateOffer } from '../../rates/RateOffer';
import { CompletionBars } from '../CompletionBars';
import { EventBars } from '../EventBars';
import { AddButton } from '../Nudge';
import { ReportHead } from '../ReportHead';
import { SpendingBars } from '../SpendingBars';
import { CategoryDonut } from './CategoryDonut';
import { Glance } from './Glance';
import { Questions } from './Questions';
import { Suggestions } from './Suggestions';

type OverviewProps = { header: ReactElement };

/** The currency that a report was switched to stays with the reports, as there is no switch here. */
const Charts = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chosen = useReport();
  const { ledger, viewer, period } = chosen;
  const counting = {
    ...chosen.counting,
    currency: leadingCurrency(ledger, viewer),
  };
  const report = { ...chosen, counting };
  const summary = costSummary(ledger, viewer, period, counting);

  const linkTo = (route: 'CostReport' | 'TaskReport') => ({
    label: t('insights.report'),
    onPress: () => navigation.navigate(route),
  });

  return (
    <>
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
      <Below>
        <ChartCard
          title={t('insights.costs.byCategory')}
          hint={countedName(period, viewer.today)}
          link={linkTo('CostReport')}>
          <CategoryDonut report={report} summary={summary} />
        </ChartCard>
        <ChartCard
          title={t('insights.events.monthly')}
          link={{
            label: t('insights.report'),
            onPress: () =>
              navigation.navigate('Subject', {
                title: t('common.tabs.Events'),
                subject: { of: 'events' },
                span: period.unit === 'month' ? undefined : period,
              }),
          }}>
          <EventBars report={report} />
        </ChartCard>
        <ChartCard
          title={t('insights.tasks.completion')}
          link={linkTo('TaskReport')}>
          <CompletionBars report={report} />
        </ChartCard>
      </Below>
    </>
  );
};

export const Overview = ({ header }: OverviewProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  // Null while the user is not looking anything up.
  const [text, setText] = useState<string | null>(null);

  if (
    [ledger.costs, ledger.events, ledger.tasks].every(
      table => monthsWithRecords(table).length === 0,
    )
  ) {
    return (
      <Screen>
        {header}
        <NothingYet
          icon="stats-chart-outline"
          title={t('insights.empty.title')}
          hint={t('insights.empty.hint')}>
          <AddButton kind="cost" />
          <AddButton kind="event" />
          <AddButton kind="task" />
          <ImportOffer />
        </NothingYet>
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <Stack row gap={4}>
        <Stack grow>
          <SearchField
            label={t('subject.ask')}
            value={text ?? ''}
            onChange={setText}
            onFocus={() => setText(text ?? '')}
          />
        </Stack>
        {text !== null && (
          <Button
            kind="plain"
            label={t('common.cancel')}
            onPress={() => {
              Keyboard.dismiss();
              setText(null);
            }}
          />
        )}
      </Stack>
      {text === null ? <Charts /> : <Suggestions text={text} />}
    </Screen>
  );
};
