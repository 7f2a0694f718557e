import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  touch: { userSelect: 'none' },
  dimmed: { opacity: 0.55 },
});
