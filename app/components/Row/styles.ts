import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  raised: {
    minHeight: 60,
    paddingHorizontal: 2,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  body: (paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingVertical: 10,
    paddingLeft,
    paddingRight,
  }),
  texts: { flex: 1, minWidth: 0 },
  values: { maxWidth: '50%' },
  struck: { textDecorationLine: 'line-through' },
}));
