import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  strip: { flexGrow: 0, marginHorizontal: -theme.gutter },
  content: { gap: 8, paddingHorizontal: theme.gutter },
}));
