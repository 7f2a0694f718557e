import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Section } from '@components';
import { eventsOn, tripOn } from '@domain/events/list';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { EventRow } from '../../events/EventRow';

export const TodaysEvents = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  // The trip leads the screen already.
  const trip = tripOn(ledger.events, viewer.today);
  const events = eventsOn(ledger.events, viewer.today).filter(
    event => event !== trip,
  );
  return (
    events.length > 0 && (
      <Section title={t('log.underWay')}>
        {events.map(event => (
          <EventRow key={event.id} event={event} isUnderDay />
        ))}
      </Section>
    )
  );
};
