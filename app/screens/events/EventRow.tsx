import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { Row, totalValue } from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import { joined, placeBeside, starsText } from '@components/reportWords';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import { daysOfEvent } from '@domain/events/list';
import type { Ledger } from '@domain/ledger/table';
import type { Viewer } from '@domain/ledger/viewer';
import { eventTotal } from '@domain/reports/spending';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { Thumbnail } from '../photos/Thumbnail/Thumbnail';

type EventRowProps = {
  event: LifeEvent;
  /** In place of the user's share of its costs. */
  value?: string;
  /** A heading above it names the day. */
  isUnderDay?: boolean;
};

/** The user's share, with the whole under it where no other currency needs that line. */
const shareValue = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
): ReturnType<typeof totalValue> => {
  const share = eventTotal(ledger, viewer, event);
  const whole =
    share.isShared && eventTotal(ledger, viewer, event, { basis: 'total' });
  return whole && whole.leftOut.length === 0
    ? {
        value: format.total(share),
        valueNote: i18next.t('costs.partOf', { whole: format.total(whole) }),
      }
    : totalValue(share);
};

export const EventRow = ({
  event,
  value,
  isUnderDay,
}: EventRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day: dayText } = useFormat();
  const ledger = useLedger();
  const viewer = useViewer();
  const days = daysOfEvent(event);
  const [photo] = event.imagePaths;
  const details = joined(
    days.from === days.to
      ? !isUnderDay && dayText(days.from)
      : format.range(days),
    event.rating !== null && starsText(event.rating),
    placeBeside(event),
    (event.settled || event.sharedWith.length > 0) &&
      t(event.settled ? 'events.settled' : 'events.shared'),
  );

  return (
    <Row
      icon={KIND_ICONS[event.kind]}
      cover={photo && <Thumbnail key={photo} path={photo} />}
      title={event.title}
      subtitle={details}
      {...(value ? { value } : shareValue(ledger, viewer, event))}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    />
  );
};
