import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  track: {
    flexDirection: 'row',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  segment: (selected: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: theme.touch,
    minWidth: theme.touch,
    paddingHorizontal: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: selected ? theme.colors.accent : 'transparent',
  }),
}));
