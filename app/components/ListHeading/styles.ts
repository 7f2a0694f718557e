import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingHorizontal: 2 },
  title: { flexShrink: 0, maxWidth: '70%' },
});
