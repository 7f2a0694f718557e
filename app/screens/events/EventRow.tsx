import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, totalValue } from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';
import { eventTotal } from '@domain/reports/spending';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { Thumbnail } from '../photos/Thumbnail/Thumbnail';

type EventRowProps = {
  event: LifeEvent;
  /** In place of the user's share of its costs. */
  value?: string;
};

export const EventRow = ({ event, value }: EventRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const ledger = useLedger();
  const viewer = useViewer();
  const share = eventTotal(ledger, viewer, event);
  const figure = value ? { value } : totalValue(share);
  const whole =
    !value &&
    share.isShared &&
    share.leftOut.length === 0 &&
    eventTotal(ledger, viewer, event, { basis: 'total' });
  const days = daysOfEvent(event);
  const [photo] = event.imagePaths;
  const details = [
    days.from === days.to ? format.day(days.from) : format.range(days),
    event.rating && `★\u00a0${event.rating}`,
    event.place,
    (event.settled || event.sharedWith.length > 0) &&
      t(event.settled ? 'events.settled' : 'events.shared'),
  ];

  return (
    <Row
      icon={KIND_ICONS[event.kind]}
      cover={photo && <Thumbnail key={photo} path={photo} />}
      title={event.title}
      subtitle={details.filter(Boolean).join(' · ')}
      {...figure}
      {...(whole &&
        whole.leftOut.length === 0 && {
          value: format.total(share),
          valueNote: t('costs.partOf', { whole: format.total(whole) }),
        })}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    />
  );
};
