import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  /** Frames the preview only: the image itself has square corners. */
  frame: {
    marginHorizontal: -8,
    borderWidth: 1,
    borderColor: theme.colors.line,
    borderRadius: theme.radius.panel,
    overflow: 'hidden',
  },
  card: { gap: 10, padding: 16, backgroundColor: theme.colors.page },
  label: { width: '30%' },
  figures: {
    flexDirection: 'row',
    paddingVertical: 10,
    paddingHorizontal: 8,
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.feature,
  },
}));
