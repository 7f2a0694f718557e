import type { FlexStyle } from 'react-native';

import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create({
  stack: (
    row: boolean,
    wrap: boolean,
    gap: number,
    alignItems: FlexStyle['alignItems'],
    justifyContent: FlexStyle['justifyContent'],
  ) => ({
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
    alignItems,
    justifyContent,
  }),
  grow: { flex: 1, minWidth: 0 },
});
