import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: theme.touch,
    paddingVertical: 6,
  },
  value: { flexShrink: 0, maxWidth: '60%' },
  track: { height: 8, borderRadius: 4, backgroundColor: theme.colors.well },
  bar: (share: number, color: string | undefined) => ({
    width: `${share * 100}%` as const,
    minWidth: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: color ?? theme.colors.accent,
  }),
}));
