import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, paddingBottom: 4 },
  amount: (isLong: boolean) => ({
    minHeight: 64,
    paddingVertical: 0,
    borderRadius: 18,
    fontSize: isLong ? 22 : 38,
    fontWeight: 'bold',
  }),
  reading: { paddingLeft: 12 },
});
