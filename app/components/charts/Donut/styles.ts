import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: 88 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  key: {
    width: '47%',
    minHeight: theme.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  swatch: (backgroundColor: string) => ({
    width: 12,
    height: 12,
    borderRadius: 4,
    backgroundColor,
  }),
  keyName: { flex: 1 },
  share: { flexShrink: 0 },
}));
