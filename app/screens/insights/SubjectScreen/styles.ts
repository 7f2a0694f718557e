import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  facts: (isFull: boolean) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: isFull ? 'space-between' : 'flex-start',
    columnGap: isFull ? 14 : 40,
    rowGap: 8,
    marginTop: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  }),
  fact: { maxWidth: '100%' },
}));
