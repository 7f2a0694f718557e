import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.surface,
  },
  body: {
    gap: 2,
    minWidth: 140,
    maxWidth: 240,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  checkIn: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 48,
    marginRight: 12,
    paddingHorizontal: 10,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
}));
