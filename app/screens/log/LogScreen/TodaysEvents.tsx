import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Section } from '@components';
import { eventsOn } from '@domain/events/list';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { EventRow } from '../../events/EventRow';

export const TodaysEvents = (): ReactNode => {
  const { t } = useTranslation();
  const events = eventsOn(useLedger().events, useViewer().today);
  return (
    events.length > 0 && (
      <Section title={t('log.underWay')}>
        {events.map(event => (
          <EventRow key={event.id} event={event} />
        ))}
      </Section>
    )
  );
};
