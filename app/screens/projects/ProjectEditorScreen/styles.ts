import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  swatch: (backgroundColor: string) => ({
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor,
  }),
}));
