import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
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
