import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@components';

export const styles = StyleSheet.create(theme => ({
  card: { gap: 2, paddingTop: 12, paddingBottom: 12, paddingHorizontal: 20 },
  side: { maxWidth: '60%', minWidth: theme.touch, minHeight: theme.touch },
  right: { flex: 1, maxWidth: '100%' },
  figure: (fontSize: number) => ({ fontSize, lineHeight: fontSize + 5 }),
  whole: (beside: number) => ({ paddingTop: Math.max(0, beside - 22) }),
  gauge: { paddingVertical: 3 },
  track: {
    flexDirection: 'row',
    gap: 1,
    height: 10,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.page,
  },
  part: (share: number, tone: Tone) => ({
    width: `${share * 100}%`,
    minWidth: 3,
    backgroundColor: theme.colors[tone],
  }),
  mark: (share: number) => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${share * 100}%`,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: theme.colors.text,
  }),
  notes: { minHeight: 18, columnGap: 8 },
}));
