import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  grid: {
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.surface,
  },
  cell: (selected: boolean) => ({
    width: '16.66%',
    minHeight: theme.touch,
    justifyContent: 'center',
    borderRadius: theme.radius.panel,
    backgroundColor: selected ? theme.colors.accent : 'transparent',
  }),
}));
