import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: theme.touch,
    minWidth: theme.touch,
    maxWidth: '100%',
    paddingVertical: 8,
    borderRadius: theme.radius.pill,
  },
  main: {
    minHeight: 64,
    paddingHorizontal: 24,
    backgroundColor: theme.colors.accent,
  },
  accent: { paddingHorizontal: 18, backgroundColor: theme.colors.accent },
  soft: { paddingHorizontal: 18, backgroundColor: theme.colors.group },
  plain: { paddingHorizontal: 6 },
  danger: { paddingHorizontal: 6 },
}));
