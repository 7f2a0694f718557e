import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cover: { position: 'absolute', width: 48, height: 48 },
  tint: (color?: string) => ({
    position: 'absolute',
    width: 40,
    height: 40,
    borderRadius: theme.radius.row,
    backgroundColor: color || theme.colors.accent,
    opacity: 0.3,
  }),
}));
