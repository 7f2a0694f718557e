import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: theme.touch,
    paddingVertical: 4,
  },
  swatch: (backgroundColor: string) => ({
    width: 14,
    height: 14,
    borderRadius: 4,
    backgroundColor,
  }),
  value: { flexShrink: 0, maxWidth: '50%' },
}));
