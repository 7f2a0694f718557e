import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Screen, Section } from '@components';
import { ChartCard } from '@components/charts';
import { format } from '@config/format';
import { addMonths, monthOf } from '@domain/dates/days';
import { costSummary, largestCosts } from '@domain/reports/costs';
import { usualMonth } from '@domain/reports/pace';
import { useCategories } from '@hooks/useCategories';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { CostRow } from '../costs/CostRow';
import { Headline } from './Headline';
import { ReportHead } from './ReportHead';
import { SpendingBars } from './SpendingBars';
import { spendingHeadline } from './spendingHeadline';

const LARGEST = 5;

export const CategoryReportScreen = ({
  route,
  navigation,
}: ScreenProps<'CategoryReport'>): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;

  const { category } = route.params;
  const title = categories.label(category);
  const subject = { ...counting, category };
  const summary = costSummary(ledger, viewer, period, subject);
  const query = { of: 'costs', ...subject, range: summary.range } as const;
  const largest = largestCosts(ledger, viewer, query, LARGEST);
  const before =
    period.unit === 'month'
      ? period.anchor
      : addMonths(monthOf(summary.range.to), 1);
  const usual = usualMonth(ledger, viewer, before, subject);
  const { change, ahead, ...headline } = spendingHeadline(report, summary);

  return (
    <Screen title={title}>
      <ReportHead report={report} hasMoney>
        <Headline
          {...headline}
          lines={[
            change,
            usual !== null &&
              t('insights.pace.usually', {
                usual: format.money(usual, counting.currency),
              }),
            ahead,
          ]}
        />
      </ReportHead>
      <ChartCard title={t('insights.costs.history')}>
        <SpendingBars report={report} category={category} usual={usual} />
      </ChartCard>
      {largest.length > 0 && (
        <Section
          title={t('insights.ranking.cost')}
          action={{
            label: t('common.seeAll'),
            onPress: () => navigation.push('Records', { title, query }),
          }}>
          {largest.map(part => (
            <CostRow key={part.cost.id} cost={part.cost} part={part} showDate />
          ))}
        </Section>
      )}
    </Screen>
  );
};
