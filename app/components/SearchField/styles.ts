import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  filter: (isActive: boolean) => ({
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    backgroundColor: isActive ? theme.colors.accent : theme.colors.surface,
    boxShadow: theme.shadow,
  }),
}));
