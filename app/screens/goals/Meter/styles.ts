import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@components';

export const styles = StyleSheet.create(theme => ({
  frame: { paddingVertical: 3 },
  track: (isFeature: boolean) => ({
    height: isFeature ? 16 : 7,
    padding: isFeature ? 3 : 0,
    borderRadius: theme.radius.pill,
    backgroundColor: isFeature ? theme.colors.surface : theme.colors.well,
  }),
  fill: (share: number, tone: Tone) => ({
    flex: 1,
    width: `${share * 100}%`,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[tone],
  }),
  mark: (share: number) => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${share * 100}%`,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: theme.colors.text,
  }),
}));
