import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: theme.colors.text,
  },
}));
