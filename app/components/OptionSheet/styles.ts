import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  search: { paddingHorizontal: theme.gutter, paddingBottom: 8 },
  list: { paddingHorizontal: theme.gutter + 2, paddingBottom: theme.gutter },
}));
