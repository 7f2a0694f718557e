import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  ends: { flexDirection: 'row', gap: 20, paddingBottom: 4 },
  end: { flex: 1 },
  row: (isBelow: boolean) => ({
    flexDirection: isBelow ? 'row-reverse' : 'row',
    alignItems: 'center',
    minHeight: theme.touch,
  }),
  half: { flex: 1, minWidth: 0 },
  name: { paddingHorizontal: 10 },
  zero: { alignSelf: 'stretch', width: 2, backgroundColor: theme.colors.line },
  reach: (isBelow: boolean) => ({
    flexDirection: isBelow ? 'row-reverse' : 'row',
    alignItems: 'center',
  }),
  bar: (share: number, isBelow: boolean) => ({
    width: `${share * 100}%` as const,
    minWidth: 3,
    height: 24,
    borderTopLeftRadius: isBelow ? 7 : 0,
    borderBottomLeftRadius: isBelow ? 7 : 0,
    borderTopRightRadius: isBelow ? 0 : 7,
    borderBottomRightRadius: isBelow ? 0 : 7,
    backgroundColor: isBelow ? theme.colors.goodFill : theme.colors.accent,
  }),
  figure: { flexShrink: 0, paddingHorizontal: 6, fontSize: 13 },
  sides: { paddingVertical: 4 },
}));
