import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  picture: { width: 180, height: 150, alignSelf: 'center' },
  note: { position: 'absolute', width: 100, height: 118, borderRadius: 24 },
  behind: {
    left: 24,
    top: 18,
    backgroundColor: theme.colors.feature,
    transform: [{ rotate: '-12deg' }],
  },
  front: {
    left: 50,
    top: 20,
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
    transform: [{ rotate: '7deg' }],
  },
  rule: (width: number) => ({
    width,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors.line,
  }),
  sun: {
    position: 'absolute',
    right: 4,
    top: 2,
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: theme.colors.gold,
  },
  dot: {
    position: 'absolute',
    left: 6,
    bottom: 14,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: theme.colors.accent,
  },
}));
