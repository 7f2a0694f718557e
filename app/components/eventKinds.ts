import i18next from 'i18next';

import { format } from '@config/format';
import type { EventKind, LifeEvent } from '@domain/entities/event';

import type { IconName } from './Icon';

export const KIND_ICONS: Record<EventKind, IconName> = {
  date: 'heart-outline',
  trip: 'airplane-outline',
  other: 'sparkles-outline',
};

/** A Household is named in the reader's language. Any other event has the title that it was given. */
export const eventTitle = (event: LifeEvent): string =>
  event.household
    ? i18next.t('partner.household.ofMonth', {
        month: format.month(event.startAt),
      })
    : event.title;
