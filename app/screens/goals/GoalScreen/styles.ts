import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  outcome: { paddingHorizontal: 12 },
});
