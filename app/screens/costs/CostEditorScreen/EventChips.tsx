import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, Stack } from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import type { Day } from '@domain/dates/days';
import { isOuting, type LifeEvent } from '@domain/entities/event';
import { eventsUnderWay } from '@domain/events/list';
import { eventOf } from '@domain/ledger/links';
import { useLedger } from '@hooks/useLedger';

type EventChipsProps = {
  date: Day;
  /** The event that the form opened with, which unticking another leads back to. */
  firstId: string | null;
  linked: LifeEvent | undefined;
  onChange: (eventId: string | null) => void;
};

/** "Part of …", for the events that are under way on a cost's day. */
export const EventChips = ({
  date,
  firstId,
  linked,
  onChange,
}: EventChipsProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const first = eventOf(ledger, { eventId: firstId });
  const offered = [
    ...new Set([
      ...[first, linked].flatMap(event => event ?? []),
      ...eventsUnderWay(ledger.events, date),
    ]),
  ].filter(isOuting);

  const handlePress = (id: string): void => {
    const unticked = firstId === id ? null : firstId;
    onChange(id === linked?.id ? unticked : id);
  };

  return (
    offered.length > 0 && (
      <Stack row wrap>
        {offered.map(event => (
          <Chip
            key={event.id}
            role="checkbox"
            icon={event === linked ? 'checkmark' : KIND_ICONS[event.kind]}
            label={t('costs.partOfEvent', { title: event.title })}
            selected={event === linked}
            onPress={() => handlePress(event.id)}
          />
        ))}
      </Stack>
    )
  );
};
