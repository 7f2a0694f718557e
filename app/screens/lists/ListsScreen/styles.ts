import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 140, justifyContent: 'space-between' },
});
