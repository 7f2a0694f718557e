import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  head: { gap: 8, minHeight: theme.touch },
}));
