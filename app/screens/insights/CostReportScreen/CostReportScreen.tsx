import { type ReactNode, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { Group, Row, Screen, Segmented } from '@components';
import { ChartCard } from '@components/charts';
import { format } from '@config/format';
import { isWithin } from '@domain/dates/days';
import { hasMoney } from '@domain/money/total';
import {
  type Baseline,
  BASELINES,
  comparisonOf,
} from '@domain/reports/comparison';
import { costSummary } from '@domain/reports/costs';
import { isWhole } from '@domain/reports/grounds';
import { paceOf } from '@domain/reports/pace';
import { rangeOf } from '@domain/reports/period';
import { useCategories } from '@hooks/useCategories';
import { useReport } from '@hooks/useReport';

import { RangeRateOffer } from '../../rates/RateOffer';
import { CategoryRows } from '../CategoryRows';
import { Headline } from '../Headline';
import { ReportHead } from '../ReportHead';
import { SpendingBars } from '../SpendingBars';
import { spendingHeadline } from '../spendingHeadline';
import { FixedAndFlexible } from './FixedAndFlexible';
import { PaceChart } from './PaceChart';
import { WhatChanged } from './WhatChanged';
import { comparisonSentence, paceSentence } from './words';
import { YearsChart } from './YearsChart';

const RANKINGS = [
  { by: 'event', icon: 'calendar-outline' },
  { by: 'project', icon: 'folder-outline' },
  { by: 'cost', icon: 'podium-outline' },
] as const;

/** A month, a year or all time: how it compares, what changed, and where the money went. */
export const CostReportScreen = (): ReactNode => {
  const navigation = useNavigation();
  const categories = useCategories();
  const report = useReport();
  const [chosen, setChosen] = useState<Baseline>();
  const { ledger, viewer, period, counting } = report;

  const baselines = BASELINES[period.unit];
  const baseline = baselines.find(each => each === chosen) ?? baselines[0];
  const comparison = comparisonOf(ledger, viewer, period, counting, baseline);
  const { doubt } = comparison;
  const summary = costSummary(ledger, viewer, period, counting);
  const { range, spent, top } = summary;
  const pace =
    period.unit === 'month' && paceOf(ledger, viewer, period.anchor, counting);
  const { caption, figure, aside, ahead } = spendingHeadline(report, summary);
  const most =
    top &&
    top.share !== null &&
    t(`insights.costs.${top.amount === spent.amount ? 'all' : 'most'}`, {
      category: categories.label(top.category),
      percent: format.percent(top.share),
    });
  const answer =
    baselines.length > 0 && comparisonSentence(period, baseline, comparison);
  const course = pace && paceSentence(pace, spent.currency);
  const rows = summary.categories.filter(hasMoney).map(row => ({
    ...row,
    note:
      row.share === null
        ? undefined
        : t('insights.costs.ofTotal', { percent: format.percent(row.share) }),
  }));
  const when = isWithin(viewer.today, rangeOf(period)) ? 'running' : 'ended';

  return (
    <Screen title={t('insights.costs.title')}>
      <ReportHead report={report} hasMoney>
        {baselines.length > 0 && (
          <Segmented
            label={t('insights.compare.label')}
            options={baselines.map(value => ({
              value,
              label: t(`insights.compare.${when}.${value}`),
            }))}
            value={baseline}
            onChange={setChosen}
          />
        )}
        <Headline
          caption={caption}
          figure={figure}
          aside={aside}
          lines={[
            ...(comparison.total ? [answer, course || most] : [most, answer]),
            !(pace && pace.projection !== null) && ahead,
          ]}
        />
        {doubt?.reason === 'noRate' && isWhole(spent) && (
          <RangeRateOffer range={doubt.range} />
        )}
      </ReportHead>
      {pace ? (
        pace.running.length > 0 &&
        (spent.amount !== 0 || comparison.total) && (
          <PaceChart
            report={report}
            pace={pace}
            baseline={baseline}
            comparison={comparison}
          />
        )
      ) : (
        <YearsChart
          report={report}
          baseline={baseline}
          comparison={comparison}
        />
      )}
      <WhatChanged
        baseline={baseline}
        comparison={comparison}
        counting={counting}
      />
      <FixedAndFlexible report={report} />
      <ChartCard title={t('insights.costs.monthly')}>
        <SpendingBars report={report} isStacked />
      </ChartCard>
      {rows.length > 0 && (
        <ChartCard title={t('insights.costs.where')}>
          <CategoryRows
            rows={rows}
            query={{ of: 'costs', ...counting, range }}
            onOpen={category =>
              navigation.navigate('Subject', {
                title: categories.label(category),
                subject: { category },
                span: period,
              })
            }
          />
        </ChartCard>
      )}
      <Group>
        {RANKINGS.map(({ by, icon }) => (
          <Row
            key={by}
            flat
            chevron
            icon={icon}
            title={t(`insights.ranking.${by}`)}
            onPress={() =>
              navigation.navigate('Subject', {
                title: t('insights.costs.title'),
                subject: { of: 'costs' },
                span: period,
                costsBy: by,
              })
            }
          />
        ))}
      </Group>
    </Screen>
  );
};
