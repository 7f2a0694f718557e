import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.surface,
    _web: { order: 1 },
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: theme.maxWidth,
    alignSelf: 'center',
    padding: 10,
  },
  tab: (isActive: boolean) => ({
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    minWidth: theme.touch,
    paddingHorizontal: isActive ? 10 : 0,
    borderRadius: theme.radius.pill,
    backgroundColor: isActive ? theme.colors.accent : 'transparent',
  }),
}));
