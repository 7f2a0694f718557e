import type { ReactNode } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@components';
import { ChartCard, RankedRow } from '@components/charts';
import { changeSentence } from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent, hasEnded } from '@domain/events/list';
import { byAmount } from '@domain/reports/costs';
import { slicesOf, standingOf, totalPerDay } from '@domain/reports/eventCost';
import { changeOf } from '@domain/reports/period';
import { inPaidCurrency } from '@domain/money/total';
import { eventTotal, spendingOf } from '@domain/reports/spending';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { useBasis } from '@hooks/useReport';
import { useViewer } from '@hooks/useViewer';

import { EventRates } from '../../rates/EventRates';
import { BasisSwitch } from '../CountingSwitch/CountingSwitch';
import { DayBars } from './DayBars';

type EventCostReportProps = { event: LifeEvent };

/** An event's rates, where it stands among its kind, and its cost by category and per day. */
export const EventCostReport = ({ event }: EventCostReportProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const ledger = useLedger();
  const viewer = useViewer();
  const basis = useBasis();

  const total = inPaidCurrency(eventTotal(ledger, viewer, event, { basis }));
  if (total.amount === 0 && !total.isShared) {
    return null;
  }

  const counting = { basis, currency: total.currency };
  const query = { of: 'costs', ...counting, eventId: event.id } as const;
  const ranked = byAmount(spendingOf(ledger, viewer, query).totalByCategory);
  const slices = slicesOf(ledger, viewer, event, counting);
  const standing = standingOf(ledger, viewer, event, counting);
  const isLong = lengthOf(daysOfEvent(event)) > 1;

  return (
    <Stack gap={12}>
      <EventRates event={event} />
      {total.isShared && <BasisSwitch />}
      {standing && (
        <ChartCard
          title={t(`insights.event.among.${event.kind}`)}
          link={{
            label: t('insights.event.compare'),
            onPress: () =>
              navigation.dispatch(
                StackActions.push('Subject', {
                  title: t(`insights.kinds.${event.kind}`),
                  subject: { eventKind: event.kind },
                }),
              ),
          }}>
          <Text variant="strong">
            {changeSentence(
              changeOf(total.amount, standing.typical),
              total,
              t(`insights.event.typical.${event.kind}`),
            )}
          </Text>
          <Text tone="muted">
            {t('insights.event.rank', {
              rank: format.number(standing.rank),
              number: format.number(standing.count),
              typical: format.money(standing.typical, total.currency),
            })}
          </Text>
        </ChartCard>
      )}
      {ranked.length > 0 && (
        <ChartCard title={t('insights.costs.byCategory')}>
          {ranked.map(([category, spent]) => (
            <RankedRow
              key={category}
              title={categories.label(category)}
              text={format.total(spent)}
              share={spent.amount / (ranked[0][1].amount || 1)}
              color={categories.color(category)}
              onPress={() =>
                navigation.navigate('Records', {
                  title: categories.label(category),
                  query: { ...query, category },
                })
              }
            />
          ))}
        </ChartCard>
      )}
      {slices.length > 1 && total.amount !== 0 && (
        <ChartCard
          title={t('insights.event.perDay')}
          hint={
            isLong && hasEnded(event, viewer)
              ? t('insights.event.aDay', {
                  amount: format.total(totalPerDay(event, total)),
                })
              : undefined
          }>
          <DayBars slices={slices} query={query} />
        </ChartCard>
      )}
    </Stack>
  );
};
