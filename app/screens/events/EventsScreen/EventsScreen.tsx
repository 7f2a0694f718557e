import { type ReactNode, useMemo, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  EmptyState,
  FilterSheet,
  ListScreen,
  SearchField,
  Stack,
} from '@components';
import { latestEvents } from '@domain/events/list';
import { type EventFilter, eventItems } from '@domain/events/sections';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { NothingYet } from '../../NothingYet';
import { EventRow } from '../EventRow';
import { Heading } from './Heading';
import { useToggles } from './useToggles';

export const EventsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const [filter, setFilter] = useState<EventFilter>({});
  const [isChoosing, setIsChoosing] = useState(false);
  const groups = useToggles(filter);
  const active = groups.flatMap(({ toggles }) =>
    toggles.filter(({ isOn }) => isOn),
  );
  const items = useMemo(
    () => eventItems(ledger, viewer, filter),
    [ledger, viewer, filter],
  );
  const hasEvents = latestEvents(ledger.events).length > 0;

  const header = (
    <>
      <SearchField
        label={t('events.search')}
        value={filter.text ?? ''}
        onChange={text => setFilter({ ...filter, text })}
        filter={{
          label: t('timeline.filters'),
          isActive: active.length > 0,
          onPress: () => setIsChoosing(true),
        }}
      />
      {active.length > 0 && (
        <Stack row wrap>
          {active.map(({ label, toggled }, index) => (
            <Chip
              key={index}
              selected
              label={label}
              trailingIcon="close"
              accessibilityLabel={t('common.removeNamed', { name: label })}
              onPress={() => setFilter(toggled)}
            />
          ))}
        </Stack>
      )}
      {isChoosing && (
        <FilterSheet
          groups={groups}
          count={items.filter(({ type }) => type === 'event').length}
          onChange={setFilter}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('common.tabs.Events')}
      add={{
        label: t('events.add'),
        onPress: () => navigation.navigate('EventEditor'),
      }}
      header={hasEvents && header}
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderItem={item =>
        item.type === 'event' ? (
          <EventRow event={item.event} />
        ) : (
          <Heading item={item} />
        )
      }
      empty={
        hasEvents ? (
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            hint={t('timeline.noMatchesHint')}>
            <Button label={t('timeline.clear')} onPress={() => setFilter({})} />
          </EmptyState>
        ) : (
          <NothingYet
            icon="calendar-outline"
            title={t('events.empty')}
            hint={t('events.emptyHint')}
          />
        )
      }
    />
  );
};
