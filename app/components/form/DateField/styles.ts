import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create((theme, runtime) => ({
  typed: { paddingHorizontal: theme.gutter, paddingBottom: 12 },
  calendar: {
    gap: 4,
    // A narrow phone gives up its margins before a day gets too small for a thumb.
    marginHorizontal: Math.max(
      0,
      Math.min(theme.gutter, (runtime.screen.width - 7 * theme.touch) / 2 - 6),
    ),
    marginBottom: theme.gutter,
    padding: 4,
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.surface,
  },
  stepper: { width: '48%' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  day: { minHeight: theme.touch, borderRadius: theme.radius.pill },
  disc: (isChosen: boolean, isToday: boolean) => ({
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 1.5,
    borderColor: isChosen || isToday ? theme.colors.accent : 'transparent',
    backgroundColor: isChosen ? theme.colors.accent : 'transparent',
  }),
}));
