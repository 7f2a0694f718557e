import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2 },
  item: { maxWidth: '100%' },
  swatch: (backgroundColor: string, isFaded: boolean) => ({
    width: 10,
    height: 10,
    borderRadius: 3,
    backgroundColor,
    opacity: isFaded ? 0.35 : 1,
  }),
  stroke: (backgroundColor: string, width: number) => ({
    width,
    height: 3,
    borderRadius: 2,
    backgroundColor,
  }),
});
