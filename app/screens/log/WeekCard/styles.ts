import { StyleSheet } from 'react-native-unistyles';

import type { HabitDayState } from '@domain/log/week';

export const styles = StyleSheet.create(theme => ({
  card: { gap: 0, paddingVertical: 4, paddingLeft: 16, paddingRight: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  name: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.touch,
    justifyContent: 'center',
    paddingVertical: 3,
    paddingRight: 4,
  },
  struck: { textDecorationLine: 'line-through' },
  rule: {
    height: 1,
    marginRight: 10,
    backgroundColor: theme.colors.divider,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 5 },
  column: (isTarget: boolean) => ({
    width: isTarget ? theme.touch : 18,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  }),
  mark: (state: HabitDayState, size: number, hasOffer: boolean) => {
    const { accent, gold, line, placeholder, well } = theme.colors;
    const fills: Partial<Record<HabitDayState, string>> = {
      done: accent,
      partly: gold,
      skipped: line,
      free: hasOffer ? undefined : well,
    };
    const isRing = state === 'due' || state === 'missed';
    return state === 'off'
      ? { width: 4, height: 4, borderRadius: 2, backgroundColor: line }
      : {
          minWidth: size,
          height: size,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: theme.radius.pill,
          borderWidth: isRing || (state === 'free' && hasOffer) ? 1.5 : 0,
          borderColor: placeholder,
          backgroundColor: fills[state] ?? 'transparent',
        };
  },
  offer: { fontSize: 11, lineHeight: 14, paddingHorizontal: 2 },
  streak: { flexShrink: 0, marginHorizontal: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 2 },
  tile: {
    width: '50%',
    minHeight: theme.touch,
    paddingRight: 12,
    paddingVertical: 3,
  },
}));
