import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create((theme, runtime) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.gutter,
    backgroundColor: theme.colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    padding: 24,
    paddingBottom: 16,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  toastArea: {
    position: 'absolute',
    top: 0,
    // The Snackbar adds the bottom inset itself.
    bottom: 80,
    left: Math.max(0, (runtime.screen.width - theme.maxWidth) / 2) + 12,
    right: Math.max(0, (runtime.screen.width - theme.maxWidth) / 2) + 84,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  toastAction: {
    justifyContent: 'center',
    maxWidth: '50%',
    minWidth: theme.touch,
    minHeight: theme.touch,
    marginVertical: -12,
  },
}));
