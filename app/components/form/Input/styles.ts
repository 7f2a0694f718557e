import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  box: (invalid: boolean) => ({
    minHeight: 50,
    minWidth: 0,
    paddingHorizontal: 12,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: invalid ? theme.colors.danger : theme.colors.line,
    backgroundColor: theme.colors.surface,
  }),
  text: {
    fontSize: 16,
    color: theme.colors.text,
    outlineColor: theme.colors.accent,
  },
  tall: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    paddingVertical: 6,
  },
}));
