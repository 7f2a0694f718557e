import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { Group, Row } from '@components';
import { ChartCard } from '@components/charts';
import { format } from '@config/format';
import { hasMoney } from '@domain/money/total';
import type { CostSummary } from '@domain/reports/costs';
import { useCategories } from '@hooks/useCategories';
import type { Report } from '@hooks/useReport';

import { CategoryRows } from '../CategoryRows';
import { SpendingBars } from '../SpendingBars';
import { FixedAndFlexible } from './FixedAndFlexible';

type WhereItWentProps = { report: Report; summary: CostSummary };

const RANKINGS = [
  { by: 'event', icon: 'calendar-outline' },
  { by: 'project', icon: 'folder-outline' },
  { by: 'cost', icon: 'podium-outline' },
] as const;

/** A period's money by fixed and flexible, by month and by category. */
export const WhereItWent = ({
  report,
  summary,
}: WhereItWentProps): ReactNode => {
  const navigation = useNavigation();
  const categories = useCategories();
  const { period, counting } = report;
  const { range } = summary;
  const rows = summary.categories.filter(hasMoney).map(row => ({
    ...row,
    note:
      row.share === null
        ? undefined
        : t('insights.costs.ofTotal', { percent: format.percent(row.share) }),
  }));

  return (
    <>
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
    </>
  );
};
