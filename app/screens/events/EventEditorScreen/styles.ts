import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  day: { flex: 4 },
  time: { flex: 3 },
});
