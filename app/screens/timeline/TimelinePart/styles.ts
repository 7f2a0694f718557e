import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  summary: (isDay: boolean) => ({
    gap: isDay ? 0 : 10,
    paddingTop: isDay ? 8 : 14,
    paddingBottom: 14,
    paddingHorizontal: isDay ? 8 : 22,
  }),
});
