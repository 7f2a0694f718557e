import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  today: { paddingRight: 10 },
  first: { marginTop: -6 },
});
