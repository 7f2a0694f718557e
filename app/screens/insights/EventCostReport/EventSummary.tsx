import type { ReactNode } from 'react';

import { Text } from '@components';
import { countText, joined, starsText } from '@components/reportWords';
import { format } from '@config/format';
import { lengthOf } from '@domain/dates/days';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';

type EventSummaryProps = { event: LifeEvent };

/** When an event was and how it was rated, in one line, since its drawings come before its facts. */
export const EventSummary = ({ event }: EventSummaryProps): ReactNode => {
  const days = daysOfEvent(event);
  return (
    <Text variant="label">
      {joined(
        format.range(days),
        lengthOf(days) > 1 && countText('days', lengthOf(days)),
        event.rating !== null && starsText(event.rating),
      )}
    </Text>
  );
};
