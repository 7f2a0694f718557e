import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  question: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
}));
