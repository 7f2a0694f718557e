import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  target: {
    width: 56,
    minHeight: 56,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: 27,
    height: 27,
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: theme.colors.placeholder,
  },
  disc: (isSkipped: boolean) => ({
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: isSkipped ? theme.colors.line : theme.colors.accent,
  }),
}));
