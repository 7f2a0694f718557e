import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen, SelectChip, Stack, Text } from '@components';
import { RankedRow } from '@components/charts';
import {
  amountText,
  joined,
  starsText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import { daysOfEvent } from '@domain/events/list';
import { costPerDay } from '@domain/reports/eventCost';
import {
  type CostedEvent,
  costedEvents,
  figuresOf,
  isCostKnown,
} from '@domain/reports/events';
import { isWhole } from '@domain/reports/grounds';
import { rangeOf } from '@domain/reports/period';
import type { ScreenProps } from '@routes/types';

import { EventsHeadline } from './EventsHeadline';
import { Nudge } from './Nudge';
import { ReportHead } from './ReportHead';
import { useOwnRange } from './useOwnRange';

/** Events come newest first, and sorting is stable. */
const ORDERS = {
  cost: ({ cost }: CostedEvent): number => (isWhole(cost) ? cost.amount : -1),
  perDay: ({ event, cost, isOver }: CostedEvent): number =>
    isWhole(cost) && isOver ? costPerDay(event, cost.amount) : -1,
  rating: ({ event }: CostedEvent): number => event.rating ?? 0,
  latest: (): number => 0,
};

type Order = keyof typeof ORDERS;

/** The events of one kind, tag, place or value, side by side. */
export const EventGroupScreen = ({
  route,
  navigation,
}: ScreenProps<'EventGroup'>): ReactNode => {
  const { t } = useTranslation();
  const report = useOwnRange(route.params.period);
  const [order, setOrder] = useState<Order>('cost');
  const { ledger, viewer, period, counting } = report;

  const { title, conditions } = route.params;
  const events = costedEvents(ledger, viewer, {
    ...conditions,
    ...counting,
    range: rangeOf(period),
  });
  const lengthBy = ORDERS[order === 'perDay' ? order : 'cost'];
  const longest = events.reduce(
    (most, row) => Math.max(most, lengthBy(row)),
    0,
  );

  return (
    <ListScreen
      title={title}
      header={
        <>
          <ReportHead report={report} hasMoney>
            {events.length > 0 && (
              <EventsHeadline
                report={report}
                kind={conditions.eventKind ?? undefined}
                figures={figuresOf(
                  events,
                  { ...viewer, ...counting },
                  rangeOf(period),
                )}
              />
            )}
          </ReportHead>
          {events.length === 1 && (
            <Text tone="muted">{t('insights.group.single')}</Text>
          )}
          {events.length > 1 && (
            <Stack row justify="space-between">
              <Text variant="heading" role="heading">
                {t('insights.group.sideBySide')}
              </Text>
              <SelectChip
                label={t('insights.group.order')}
                options={(Object.keys(ORDERS) as Order[]).map(value => ({
                  value,
                  label: t(`insights.group.orders.${value}`),
                }))}
                value={order}
                onChange={setOrder}
              />
            </Stack>
          )}
        </>
      }
      empty={
        <Nudge
          kind="event"
          title={t(
            period.unit === 'all'
              ? 'insights.value.nothing'
              : 'insights.empty.range',
          )}
          text={t('insights.group.empty')}
        />
      }
      items={[...events].sort((a, b) => ORDERS[order](b) - ORDERS[order](a))}
      keyOf={({ event }) => event.id}
      renderItem={row => {
        const { event, cost } = row;
        const days = daysOfEvent(event);
        return (
          <RankedRow
            isRaised
            title={event.title}
            text={totalText(cost) || t('insights.group.noCosts')}
            share={Math.max(0, lengthBy(row)) / longest}
            note={joined(
              format.range(days),
              event.rating !== null && starsText(event.rating),
              !isWhole(cost) && t('insights.group.unranked'),
            )}
            sideNote={
              lengthOf(days) > 1 && isCostKnown(row)
                ? t('insights.event.aDay', {
                    amount: amountText(costPerDay(event, cost.amount), cost),
                  })
                : undefined
            }
            onPress={() => navigation.push('EventDetail', { id: event.id })}
          />
        );
      }}
    />
  );
};
