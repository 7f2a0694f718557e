import type { EventKind } from '@domain/entities/event';

import type { IconName } from './Icon';

export const KIND_ICONS: Record<EventKind, IconName> = {
  date: 'heart-outline',
  trip: 'airplane-outline',
  other: 'sparkles-outline',
};
