import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  summary: { gap: 0, paddingVertical: 14 },
});
