import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: theme.touch,
    marginVertical: -9,
    paddingLeft: 8,
  },
}));
