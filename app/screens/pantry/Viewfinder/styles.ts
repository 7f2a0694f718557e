import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create((theme, runtime) => ({
  window: {
    height: runtime.screen.height * 0.32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.group,
  },
  aim: {
    width: '80%',
    height: '72%',
    borderWidth: 3,
    borderColor: theme.colors.accent,
    borderRadius: theme.radius.panel,
  },
}));
