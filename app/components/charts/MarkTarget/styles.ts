import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: 6 },
  everywhere: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
