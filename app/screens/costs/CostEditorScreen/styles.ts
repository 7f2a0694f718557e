import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  percent: { width: 70, paddingHorizontal: 8, textAlign: 'right' },
  sign: { flexShrink: 0 },
});
