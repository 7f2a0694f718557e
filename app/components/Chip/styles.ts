import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  chip: (selected: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: theme.touch,
    minWidth: theme.touch,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: selected ? theme.colors.accent : theme.colors.line,
    backgroundColor: selected ? theme.colors.accent : theme.colors.surface,
  }),
}));
