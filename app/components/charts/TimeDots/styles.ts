import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  ring: {
    flex: 1,
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: theme.colors.text,
  },
}));
