import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';
import { hasMoney } from '@domain/money/total';
import { eventTotal } from '@domain/reports/spending';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

type EventRowProps = {
  event: LifeEvent;
  /** In place of the total of its costs. */
  value?: string;
};

export const EventRow = ({ event, value }: EventRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const total = eventTotal(useLedger(), useViewer(), event, { basis: 'total' });
  const days = daysOfEvent(event);
  const hasCosts = hasMoney(total);
  const figure = value ?? (hasCosts ? format.total(total) : undefined);
  const rating = event.rating ? `★ ${event.rating}` : undefined;
  const details = [
    days.from === days.to ? format.day(days.from) : format.range(days),
    event.place,
    (event.settled || event.sharedWith.length > 0) &&
      t(event.settled ? 'events.settled' : 'events.shared'),
  ];

  return (
    <Row
      icon={KIND_ICONS[event.kind]}
      title={event.title}
      subtitle={details.filter(Boolean).join(' · ')}
      value={figure ?? rating}
      valueNote={figure && rating}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    />
  );
};
