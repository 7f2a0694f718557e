import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  image: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: theme.radius.row,
  },
}));
