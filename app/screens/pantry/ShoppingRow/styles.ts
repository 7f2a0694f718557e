import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {
    paddingRight: 2,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  check: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 10,
    paddingLeft: 14,
  },
  bought: { textDecorationLine: 'line-through' },
}));
