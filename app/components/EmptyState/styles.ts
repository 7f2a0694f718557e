import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  empty: { paddingVertical: 32, paddingHorizontal: 8 },
  actions: { marginTop: 8, alignSelf: 'stretch' },
});
