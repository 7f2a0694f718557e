import type { IconName } from '@components';
import type { EventKind } from '@domain/entities/event';

export const KIND_ICONS: Record<EventKind, IconName> = {
  date: 'heart-outline',
  trip: 'airplane-outline',
  other: 'sparkles-outline',
};
