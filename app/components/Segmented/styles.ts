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
  pills: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minWidth: theme.touch,
    minHeight: theme.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: (isChosen: boolean) => ({
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: theme.radius.pill,
    borderColor: isChosen ? theme.colors.accent : 'transparent',
    backgroundColor: isChosen ? theme.colors.group : 'transparent',
  }),
}));
