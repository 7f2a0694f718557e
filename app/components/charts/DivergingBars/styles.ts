import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  ends: { flexDirection: 'row', paddingBottom: 4 },
  end: (share: number) => ({
    width: `${share * 100}%` as const,
    paddingHorizontal: 10,
  }),
  row: (isBelow: boolean) => ({
    flexDirection: isBelow ? 'row-reverse' : 'row',
    alignItems: 'center',
    minHeight: theme.touch,
  }),
  side: (flex: number) => ({ flex, minWidth: 0 }),
  name: { paddingHorizontal: 10 },
  zero: { alignSelf: 'stretch', width: 2, backgroundColor: theme.colors.line },
  reach: (isBelow: boolean, room: number) => ({
    flexDirection: isBelow ? 'row-reverse' : 'row',
    alignItems: 'center',
    marginLeft: isBelow ? room : 0,
    marginRight: isBelow ? 0 : room,
  }),
  bar: (share: number, isBelow: boolean) => ({
    width: `${share * 100}%` as const,
    minWidth: 3,
    flexShrink: 0,
    height: 24,
    borderTopLeftRadius: isBelow ? 7 : 0,
    borderBottomLeftRadius: isBelow ? 7 : 0,
    borderTopRightRadius: isBelow ? 0 : 7,
    borderBottomRightRadius: isBelow ? 0 : 7,
    backgroundColor: isBelow ? theme.colors.goodFill : theme.colors.accent,
  }),
  figure: (minWidth: number) => ({
    minWidth,
    flexShrink: 0,
    paddingHorizontal: 5,
    fontSize: 13,
  }),
  sides: { paddingVertical: 4 },
}));
