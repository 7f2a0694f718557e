import { type ReactNode, useMemo } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListHeading, ListScreen } from '@components';
import type { LifeEvent } from '@domain/entities/event';
import { splitEvents } from '@domain/events/list';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { EventRow } from './EventRow';

type Item =
  | { type: 'heading'; id: 'upcoming' | 'past' }
  | { type: 'event'; id: string; event: LifeEvent };

export const EventsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { events } = useLedger();
  const viewer = useViewer();

  const items = useMemo(() => {
    const groups = splitEvents(events, viewer);
    return (['upcoming', 'past'] as const)
      .filter(id => groups[id].length > 0)
      .flatMap((id): Item[] => [
        { type: 'heading', id },
        ...groups[id].map((event): Item => ({
          type: 'event',
          id: event.id,
          event,
        })),
      ]);
  }, [events, viewer]);

  return (
    <ListScreen
      title={t('common.tabs.Events')}
      add={{
        label: t('events.add'),
        onPress: () => navigation.navigate('EventEditor'),
      }}
      items={items}
      keyOf={item => item.id}
      typeOf={item => item.type}
      renderItem={item =>
        item.type === 'heading' ? (
          <ListHeading title={t(`events.${item.id}`)} />
        ) : (
          <EventRow event={item.event} />
        )
      }
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('events.empty')}
          hint={t('events.emptyHint')}
        />
      }
    />
  );
};
