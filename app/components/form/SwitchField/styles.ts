import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    minHeight: theme.touch,
  },
  track: (isOn: boolean) => ({
    width: 52,
    padding: 3,
    alignItems: isOn ? 'flex-end' : 'flex-start',
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: isOn ? theme.colors.accent : theme.colors.placeholder,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.surface,
  }),
  thumb: (isOn: boolean) => ({
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: isOn ? theme.colors.onAccent : theme.colors.placeholder,
  }),
}));
