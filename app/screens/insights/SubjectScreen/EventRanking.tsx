import { usePush } from '@hooks/usePush';
import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { optionsOf, SelectChip, Stack } from '@components';
import { ChartCard, RankedRow } from '@components/charts';
import {
  amountText,
  joined,
  starsText,
  totalText,
} from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import { daysOfEvent } from '@domain/events/list';
import { sumTotals } from '@domain/money/total';
import { costPerDay } from '@domain/reports/eventCost';
import { type CostedEvent, isCostKnown } from '@domain/reports/events';
import { isWhole } from '@domain/reports/grounds';
import {
  EVENT_ORDERS,
  type EventHistory,
  type EventOrder,
  rankedBy,
} from '@domain/subjects/events';

import { Ranking } from '../Ranking';

/** A subject's events side by side. */
export const EventRanking = ({
  history: { events, total },
}: {
  history: EventHistory;
}): ReactNode => {
  const { t } = useTranslation();
  const push = usePush();
  const [order, setOrder] = useState<EventOrder>('cost');
  const lengthBy = (row: CostedEvent): number =>
    EVENT_ORDERS[order === 'perDay' ? order : 'cost'](row) ?? 0;
  const longest = events.reduce(
    (most, row) => Math.max(most, lengthBy(row)),
    1,
  );

  const rowOf = (row: CostedEvent) => {
    const { event, cost } = row;
    const days = daysOfEvent(event);
    return (
      <RankedRow
        key={event.id}
        title={event.title}
        text={totalText(cost) || t('insights.group.noCosts')}
        share={lengthBy(row) / longest}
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
        onPress={() => push('EventDetail', { id: event.id })}
      />
    );
  };

  return (
    <ChartCard title={t('insights.group.sideBySide')}>
      <Stack row>
        <SelectChip
          label={t('insights.group.order')}
          options={optionsOf(
            Object.keys(EVENT_ORDERS) as EventOrder[],
            'insights.group.orders',
          )}
          value={order}
          onChange={setOrder}
        />
      </Stack>
      <Ranking
        items={rankedBy(events, EVENT_ORDERS[order])}
        renderItem={rowOf}
        sumOf={rest =>
          totalText(
            sumTotals(
              rest.map(({ cost }) => cost),
              total.currency,
            ),
          )
        }
      />
    </ChartCard>
  );
};
