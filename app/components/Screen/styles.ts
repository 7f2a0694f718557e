import { StyleSheet } from 'react-native-unistyles';

const ADD_SIZE = 64;

export const styles = StyleSheet.create((theme, runtime) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
  column: (isTab: boolean) => ({
    flex: 1,
    width: '100%',
    maxWidth: theme.maxWidth,
    alignSelf: 'center',
    paddingTop: runtime.insets.top + 12,
    paddingBottom: isTab ? 0 : runtime.insets.bottom,
  }),
  head: (canLeave: boolean) => ({
    minHeight: 56,
    paddingVertical: 4,
    paddingLeft: canLeave ? 8 : theme.gutter,
    paddingRight: 10,
  }),
  longTitle: { fontSize: 24, lineHeight: 29 },
  main: (isList: boolean) => ({
    flex: 1,
    flexDirection: isList ? 'column-reverse' : 'column',
  }),
  body: { flex: 1 },
  content: (hasAdd: boolean) => ({
    gap: 18,
    paddingTop: 8,
    paddingHorizontal: theme.gutter,
    paddingBottom: hasAdd ? ADD_SIZE + 36 : 24,
  }),
  listHeader: { gap: 12, paddingVertical: 8, paddingHorizontal: theme.gutter },
  item: { paddingHorizontal: theme.gutter, paddingBottom: 8 },
  listEnd: (hasAdd: boolean) => ({
    gap: 12,
    paddingTop: 8,
    paddingHorizontal: theme.gutter,
    paddingBottom: hasAdd ? ADD_SIZE + 20 : 16,
  }),
  footer: { paddingHorizontal: theme.gutter, paddingTop: 8, paddingBottom: 12 },
  otherSave: { maxWidth: '58%' },
  add: {
    position: 'absolute',
    zIndex: 1,
    right: theme.gutter,
    bottom: 16,
    width: ADD_SIZE,
    height: ADD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.lift,
  },
}));
