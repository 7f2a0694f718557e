import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, paddingBottom: 4 },
  amount: (fontSize: number) => ({
    minHeight: 64,
    paddingVertical: 0,
    borderRadius: 18,
    fontSize,
    fontWeight: 'bold',
  }),
  reading: { paddingLeft: 12, marginRight: -10 },
});
