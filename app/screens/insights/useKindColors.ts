import { useUnistyles } from 'react-native-unistyles';

import type { EventKind } from '@domain/entities/event';

/** Each kind of event keeps its colour in every chart. They differ in lightness too. */
export const useKindColors = (): Record<EventKind, string> => {
  const { colors } = useUnistyles().theme;
  return { date: colors.accent, trip: colors.muted, other: colors.gold };
};
