import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  banner: {
    padding: 14,
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.group,
  },
  action: { marginBottom: -10 },
}));
