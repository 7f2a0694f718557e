import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen } from '@components';
import { RankedRow } from '@components/charts';
import {
  amountText,
  countedName,
  leftOutText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import { daysOfEvent } from '@domain/events/list';
import {
  largestCosts,
  totalsByEvent,
  totalsByProject,
} from '@domain/reports/costs';
import { isWhole } from '@domain/reports/grounds';
import { countedRange } from '@domain/reports/period';
import type { Conditions } from '@domain/reports/query';
import { inPaidCurrency, sumTotals, type Total } from '@domain/money/total';
import { spendingOf } from '@domain/reports/spending';
import { useReport } from '@hooks/useReport';
import type { ScreenProps } from '@routes/types';

import { CostRow } from '../costs/CostRow';
import { Headline } from './Headline';
import { Nudge } from './Nudge';
import { ReportHead } from './ReportHead';

type Rank = {
  id: string;
  title: string;
  total: Total;
  days?: DayRange;
  color?: string;
  conditions: Conditions;
};

const LARGEST = 30;

/** Totals by event or by project, or the largest costs. */
export const CostRankingScreen = ({
  route,
  navigation,
}: ScreenProps<'CostRanking'>): ReactNode => {
  const { t } = useTranslation();
  const report = useReport();
  const { ledger, viewer, period, counting } = report;

  const { by } = route.params;
  const query = {
    of: 'costs',
    ...counting,
    range: countedRange(period, viewer.today),
  } as const;
  const whole = spendingOf(ledger, viewer, query);
  const pageOf = (sum: Total, count: number) => ({
    title: t(`insights.ranking.${by}`),
    empty: (
      <Nudge
        kind="cost"
        title={t('insights.empty.range')}
        text={t(`insights.ranking.empty.${by}`)}
      />
    ),
    header: (
      <ReportHead report={report} hasMoney>
        {count > 0 && (
          <Headline
            caption={countedName(period, viewer.today)}
            figure={amountText(sum.amount, sum)}
            aside={leftOutText(sum)}
            lines={[
              whole.amount > 0 &&
                isWhole(whole) &&
                t(`insights.ranking.share.${by}`, {
                  count,
                  percent: format.percent(sum.amount / whole.amount),
                }),
            ]}
          />
        )}
      </ReportHead>
    ),
  });

  if (by === 'cost') {
    const parts = largestCosts(ledger, viewer, query, LARGEST);
    const sum = sumTotals(
      parts.map(part => ({ ...part, leftOut: [], isShared: false })),
      counting.currency,
    );
    return (
      <ListScreen
        {...pageOf(sum, parts.length)}
        items={parts}
        keyOf={part => part.cost.id}
        renderItem={part => <CostRow cost={part.cost} part={part} showDate />}
      />
    );
  }

  const ranks: Rank[] =
    by === 'event'
      ? totalsByEvent(ledger, viewer, query).map(([event, total]) => ({
          id: event.id,
          title: event.title,
          total,
          days: daysOfEvent(event),
          conditions: { eventId: event.id },
        }))
      : totalsByProject(ledger, viewer, query).map(
          ([{ id, name, color }, total]) => ({
            id,
            title: name,
            total,
            color: color || undefined,
            conditions: { projectId: id },
          }),
        );

  return (
    <ListScreen
      {...pageOf(
        sumTotals(
          ranks.map(rank => rank.total),
          counting.currency,
        ),
        ranks.length,
      )}
      items={ranks}
      keyOf={rank => rank.id}
      renderItem={({ title, total, days, color, conditions }) => (
        <RankedRow
          isRaised
          title={title}
          text={totalText(total)}
          share={total.amount / ranks[0].total.amount}
          color={color}
          note={days && format.range(days)}
          onPress={() =>
            navigation.push('Records', {
              title,
              query: {
                ...query,
                ...conditions,
                currency: inPaidCurrency(total).currency,
              },
            })
          }
        />
      )}
    />
  );
};
