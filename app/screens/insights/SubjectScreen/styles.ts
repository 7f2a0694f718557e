import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    marginTop: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  fact: { width: '50%', paddingRight: 8 },
}));
