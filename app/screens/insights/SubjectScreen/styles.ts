import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 14,
    rowGap: 8,
    marginTop: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  fact: { maxWidth: '100%' },
}));
