import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontSize: 11,
    lineHeight: 14,
    pointerEvents: 'none',
  },
  bold: { fontWeight: 'bold' },
});
