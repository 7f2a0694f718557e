import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  stars: { marginLeft: -8 },
  star: {
    width: theme.touch,
    height: theme.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
