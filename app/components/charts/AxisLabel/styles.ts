import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../Text/Text';

export const styles = StyleSheet.create(theme => ({
  label: (tone: Tone, textAlign: 'left' | 'center' | 'right') => ({
    position: 'absolute',
    fontSize: 11,
    lineHeight: 14,
    color: theme.colors[tone],
    textAlign,
    pointerEvents: 'none',
  }),
  bold: { fontWeight: 'bold' },
}));
