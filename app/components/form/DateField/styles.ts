import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  typed: { paddingHorizontal: theme.gutter, paddingBottom: 12 },
  /** As tall as a month of six weeks. */
  calendar: {
    height: 436,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
  },
}));
