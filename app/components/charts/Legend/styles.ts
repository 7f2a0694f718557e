import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2 },
  item: { maxWidth: '100%' },
  swatch: (color: string, look: 'fill' | 'faded' | 'ring' | 'dot') => ({
    width: look === 'dot' ? 6 : 10,
    height: look === 'dot' ? 6 : 10,
    borderRadius: 3,
    borderWidth: look === 'ring' ? 1 : 0,
    borderColor: color,
    backgroundColor: look === 'ring' ? 'transparent' : color,
    opacity: look === 'faded' ? 0.35 : 1,
  }),
  round: { borderRadius: 5 },
  stroke: (backgroundColor: string, width: number) => ({
    width,
    height: 3,
    borderRadius: 2,
    backgroundColor,
  }),
});
