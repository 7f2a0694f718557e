import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  bin: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: theme.radius.row + 2,
    backgroundColor: theme.colors.danger,
  },
}));
