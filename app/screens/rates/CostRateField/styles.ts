import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  input: {
    width: 104,
    minHeight: 44,
    paddingHorizontal: 8,
    textAlign: 'center',
  },
});
