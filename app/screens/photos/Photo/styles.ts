import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  frame: {
    height: 96,
    padding: 8,
    justifyContent: 'center',
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  large: (aspectRatio: number) => ({ width: '100%', aspectRatio }),
  image: { flex: 1 },
}));
