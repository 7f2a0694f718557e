import { usePush } from '@hooks/usePush';
import { type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { optionsOf, SelectChip, Stack, Text } from '@components';
import { ChartCard, RankedRow } from '@components/charts';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import { daysOfEvent } from '@domain/events/list';
import { inPaidCurrency, sumTotals } from '@domain/money/total';
import {
  COST_FACETS,
  type CostFacet,
  firstFacetOf,
  type SpendingPart,
  spendingParts,
} from '@domain/subjects/parts';
import { useCategories } from '@hooks/useCategories';

import { Ranking } from '../Ranking';
import type { SubjectView } from './view';
import { partTitle } from './words';

type CostRankingProps = { view: SubjectView; range: DayRange };

/** Where the money went. A shop, category or project leads to its own page. */
export const CostRanking = ({ view, range }: CostRankingProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const push = usePush();
  const categories = useCategories();
  const { subject, span, conditions, report } = view;
  const { ledger, viewer } = report;
  const [by, setBy] = useState<CostFacet>(
    () =>
      view.costsBy ?? firstFacetOf(ledger, viewer, { ...conditions, range }),
  );
  const parts = useMemo(
    () => spendingParts(ledger, viewer, by, { ...conditions, range }),
    [ledger, viewer, by, conditions, range],
  );
  const sumOf = (some: readonly SpendingPart[]): string =>
    format.total(
      sumTotals(
        some.map(part => part.total),
        report.counting.currency,
      ),
    );
  const isOneShop = subject.note !== undefined;
  const nameOf = ({ label, cost }: SpendingPart): string =>
    by === 'category'
      ? categories.label(label)
      : label || (cost ? categories.label(cost.category) : t('subject.noNote'));

  const open = (part: SpendingPart): void => {
    if (part.event || part.cost) {
      navigation.navigate('Records', {
        title: nameOf(part),
        query: {
          of: 'costs',
          ...conditions,
          ...part.conditions,
          range,
          currency: inPaidCurrency(part.total).currency,
        },
      });
      return;
    }
    push('Subject', {
      title: partTitle(view, nameOf(part)),
      subject: { ...subject, ...part.conditions, of: 'costs' },
      span,
    });
  };

  return (
    <ChartCard
      title={t('insights.costs.where')}
      hint={
        (by === 'event' || by === 'project') && parts.length > 0
          ? joined(
              t('insights.events.inAll', { amount: sumOf(parts) }),
              parts[0].share !== null &&
                t('insights.costs.ofTotal', {
                  percent: format.percent(
                    parts.reduce((sum, { share }) => sum + (share ?? 0), 0),
                  ),
                }),
            )
          : undefined
      }>
      <Stack row>
        <SelectChip
          label={t('insights.events.breakDown')}
          options={optionsOf(COST_FACETS, 'insights.ranking')}
          value={by}
          onChange={setBy}
        />
      </Stack>
      {parts.length === 0 && (by === 'event' || by === 'project') && (
        <Text tone="muted">{t(`subject.unlinked.${by}`)}</Text>
      )}
      <Ranking
        key={by}
        items={parts}
        sumOf={sumOf}
        renderItem={part => (
          <RankedRow
            key={part.key}
            title={
              part.cost && isOneShop
                ? format.date(part.cost.date)
                : nameOf(part)
            }
            text={format.total(part.total)}
            share={part.total.amount / Math.max(1, parts[0].total.amount)}
            color={
              by === 'category'
                ? categories.color(part.key)
                : part.color ||
                  (subject.category && categories.color(subject.category))
            }
            note={joined(
              part.event && format.range(daysOfEvent(part.event)),
              !isOneShop && part.cost && format.date(part.cost.date),
              !!part.share &&
                t('insights.costs.ofTotal', {
                  percent: format.percent(part.share),
                }),
            )}
            onPress={() => open(part)}
          />
        )}
      />
    </ChartCard>
  );
};
