import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
