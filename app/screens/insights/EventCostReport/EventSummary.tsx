import type { ReactNode } from 'react';

import { t } from 'i18next';

import { Stack, Text } from '@components';
import { countText, joined, starsText } from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';
import { costRankOf } from '@domain/reports/eventCost';

import { useEventMoney } from './useEventMoney';

type EventSummaryProps = { event: LifeEvent };

/** When an event was and how it was rated, and a trip's rank by cost, since its drawings come before its facts. */
export const EventSummary = ({ event }: EventSummaryProps): ReactNode => {
  const days = daysOfEvent(event);
  const { ledger, viewer, counting } = useEventMoney(event);
  const standing =
    event.kind === 'trip' && costRankOf(ledger, viewer, event, counting);
  return (
    <Stack gap={2}>
      <Text variant="label">
        {joined(
          format.range(days),
          lengthOf(days) > 1 && countText('days', lengthOf(days)),
          event.rating !== null && starsText(event.rating),
        )}
      </Text>
      {standing && (
        <Text variant="label">
          {t('insights.event.tripRank', {
            rank: format.number(standing.rank),
            number: format.number(standing.count),
          })}
        </Text>
      )}
    </Stack>
  );
};
