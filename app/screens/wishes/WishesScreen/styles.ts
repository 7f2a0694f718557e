import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  board: { gap: 10, paddingHorizontal: theme.gutter, paddingVertical: 8 },
  /** An empty column is only as wide as its heading. */
  column: (width?: number) => ({
    width,
    paddingHorizontal: 8,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.group,
  }),
  heading: {
    flexShrink: 0,
    paddingHorizontal: 10,
    paddingTop: 16,
    paddingBottom: 10,
  },
  cards: { gap: 8, paddingBottom: 88 },
  card: { gap: 0, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 10 },
}));
