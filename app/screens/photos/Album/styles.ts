import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  tile: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.group,
  },
  remove: { position: 'absolute', top: 4, right: 4 },
}));
