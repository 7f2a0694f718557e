import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: -6,
    marginRight: -2,
  },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -14,
    marginRight: 'auto',
  },
  name: { minWidth: 72, marginHorizontal: -8, pointerEvents: 'none' },
});
