import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  skip: {
    width: 72,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
});
