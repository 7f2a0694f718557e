import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  input: { paddingRight: theme.touch + 8 },
  eye: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 4,
    justifyContent: 'center',
  },
}));
