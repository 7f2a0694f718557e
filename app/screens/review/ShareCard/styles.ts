import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  /** Rounds the preview only: the image itself has square corners. */
  frame: { borderRadius: theme.radius.card, overflow: 'hidden' },
  card: {
    gap: 14,
    padding: 24,
    overflow: 'hidden',
    backgroundColor: theme.colors.feature,
  },
  sun: {
    position: 'absolute',
    top: -70,
    right: -60,
    width: 200,
    height: 200,
    borderRadius: 100,
    backgroundColor: theme.colors.group,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-end',
    padding: 12,
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.page,
  },
}));
