import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  count: { width: 64, paddingHorizontal: 4, textAlign: 'center' },
  weekday: (isOn: boolean) => ({
    width: theme.touch,
    height: theme.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: theme.radius.pill,
    borderColor: isOn ? theme.colors.accent : theme.colors.line,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.surface,
  }),
}));
