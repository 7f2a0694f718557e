import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.group,
  },
  fill: { flex: 1, backgroundColor: theme.colors.accent },
}));
