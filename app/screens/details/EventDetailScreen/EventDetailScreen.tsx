import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Below, Button, Card, Gone, IconButton, Stack } from '@components';
import { eventTitle } from '@components/eventKinds';
import { closestDayOf } from '@domain/events/list';
import { findRecord } from '@domain/ledger/table';
import { eventTotal } from '@domain/reports/spending';
import { copyIdOf } from '@domain/sharing/unlinking';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { EventRefusals } from '../../account/RefusalNotices';
import { EventCostReport } from '../../insights/EventCostReport/EventCostReport';
import { EventDrawings } from '../../insights/EventCostReport/EventDrawings';
import { EventSummary } from '../../insights/EventCostReport/EventSummary';
import { SettlementPanel } from '../../partner/SettlementPanel/SettlementPanel';
import { Album } from '../../photos/Album/Album';
import { RateOffer } from '../../rates/RateOffer';
import { ContentsScreen } from '../ContentsScreen/ContentsScreen';
import { TotalFigure } from '../TotalFigure';
import { EventFacts } from './EventFacts';

export const EventDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'EventDetail'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  // An unlinking may replace the event with the user's copy while its page is open.
  const event =
    findRecord(ledger.events, route.params.id) ??
    findRecord(ledger.events, copyIdOf(viewer.userId, route.params.id));
  if (!event) {
    return <Gone />;
  }
  const { id } = event;

  return (
    <ContentsScreen
      target={{ type: 'event', id }}
      title={eventTitle(event)}
      after={
        <Below>
          {!event.household && <SettlementPanel event={event} />}
          <EventCostReport event={event} />
        </Below>
      }
      actions={
        event.ownerId === viewer.userId &&
        !event.household && (
          <IconButton
            icon="create-outline"
            label={t('events.edit')}
            onPress={() => navigation.navigate('EventEditor', { id })}
          />
        )
      }>
      <EventRefusals eventId={id} />
      <Album paths={event.imagePaths} name={event.title} />
      <Card tone="feature">
        <TotalFigure
          totalBy={basis => eventTotal(ledger, viewer, event, { basis })}
        />
        <EventSummary event={event} />
      </Card>
      <RateOffer
        event={event}
        total={eventTotal(ledger, viewer, event, { basis: 'total' })}
      />
      <Stack row wrap>
        {!event.settled && (
          <Button
            kind="accent"
            icon="add"
            label={t('costs.add')}
            onPress={() =>
              navigation.navigate('CostEditor', {
                draft: { eventId: id, date: closestDayOf(event, viewer.today) },
              })
            }
          />
        )}
        {!event.household && (
          <Button
            icon="add"
            label={t('tasks.add')}
            onPress={() =>
              navigation.navigate('TaskEditor', { draft: { eventId: id } })
            }
          />
        )}
      </Stack>
      {/* A Household's month is opened to settle it. */}
      {event.household && <SettlementPanel event={event} />}
      <EventDrawings event={event} />
      {!event.household && <EventFacts event={event} />}
    </ContentsScreen>
  );
};
