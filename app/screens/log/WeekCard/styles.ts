import { StyleSheet } from 'react-native-unistyles';

import type { HabitDayState } from '@domain/log/week';

export const styles = StyleSheet.create(theme => ({
  card: { gap: 0, paddingVertical: 4, paddingLeft: 16, paddingRight: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.touch,
    justifyContent: 'center',
    paddingRight: 4,
  },
  struck: { textDecorationLine: 'line-through' },
  rule: {
    height: 1,
    marginRight: 10,
    backgroundColor: theme.colors.divider,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 5 },
  column: (isToday: boolean) => ({
    width: isToday ? theme.touch : '7.4%',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  }),
  mark: (state: HabitDayState, isToday: boolean) => {
    const size = isToday ? 30 : 18;
    const { accent, gold, line, placeholder, well } = theme.colors;
    const fills: Partial<Record<HabitDayState, string>> = {
      done: accent,
      partly: gold,
      skipped: line,
      free: isToday ? undefined : well,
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
          borderWidth: isRing || (state === 'free' && isToday) ? 1.5 : 0,
          borderColor: placeholder,
          backgroundColor: fills[state] ?? 'transparent',
        };
  },
  offer: { fontSize: 11, lineHeight: 14, paddingHorizontal: 2 },
  streak: { flexShrink: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 2 },
  tile: {
    width: '50%',
    minHeight: theme.touch,
    paddingRight: 12,
    paddingVertical: 3,
  },
}));
