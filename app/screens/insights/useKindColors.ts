import { useUnistyles } from 'react-native-unistyles';

import type { EventKind } from '@domain/entities/event';

/** Each kind of event keeps its colour in every chart. */
export const useKindColors = (): Record<EventKind, string> => {
  const { colors, series } = useUnistyles().theme;
  return { date: colors.accent, trip: series[2], other: colors.muted };
};
