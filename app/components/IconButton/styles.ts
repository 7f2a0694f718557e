import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../Text/Text';

export const styles = StyleSheet.create(theme => ({
  button: (fill?: Tone) => ({
    width: theme.touch,
    height: theme.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
}));
