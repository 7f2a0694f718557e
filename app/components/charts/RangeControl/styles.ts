import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
  steps: (hasArrows: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.touch,
    marginLeft: hasArrows ? -14 : 10,
    marginRight: hasArrows ? -2 : 0,
  }),
  name: { minWidth: 72, marginHorizontal: -8, pointerEvents: 'none' },
}));
