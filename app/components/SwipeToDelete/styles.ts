import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: theme.radius.row + 2,
    backgroundColor: theme.colors.danger,
  },
}));
