import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create((theme, runtime) => ({
  frame: { flex: 1, backgroundColor: theme.colors.scrim },
  scrim: { flexGrow: 1, minHeight: runtime.insets.top + 48 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.maxWidth,
    alignSelf: 'center',
    paddingBottom: runtime.insets.bottom,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    backgroundColor: theme.colors.page,
  },
  head: {
    paddingLeft: theme.gutter + 2,
    paddingRight: 10,
    paddingVertical: 10,
  },
  content: {
    gap: 8,
    paddingHorizontal: theme.gutter,
    paddingBottom: theme.gutter,
  },
}));
