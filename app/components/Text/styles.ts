import { StyleSheet } from 'react-native-unistyles';

import type { Theme } from '@config/theme';

export const styles = StyleSheet.create(theme => ({
  title: {
    fontSize: 34,
    lineHeight: 41,
    fontWeight: 'bold',
    letterSpacing: -0.5,
  },
  figure: {
    fontSize: 38,
    lineHeight: 46,
    fontWeight: 'bold',
    letterSpacing: -0.5,
  },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: 'bold' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  ink: (
    tone: keyof Theme['colors'],
    textAlign: 'left' | 'center' | 'right',
  ) => ({
    color: theme.colors[tone],
    textAlign,
    flexShrink: 1,
  }),
}));
