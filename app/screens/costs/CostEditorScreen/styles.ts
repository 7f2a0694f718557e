import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  percent: { width: 70, paddingHorizontal: 8, textAlign: 'right' },
  underPercent: { paddingRight: 70 },
  exact: { width: 120, paddingHorizontal: 8, textAlign: 'right' },
  name: { paddingHorizontal: 13 },
  sign: { flexShrink: 0 },
});
