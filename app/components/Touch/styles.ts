import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  touch: { _web: { userSelect: 'none' } },
  dimmed: { opacity: 0.55 },
});
