import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  tight: { marginTop: -6, marginBottom: -8 },
});
