import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  frame: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  heart: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: (fontSize: number) => ({
    fontSize,
    lineHeight: fontSize * 1.15,
    fontWeight: 'bold',
    letterSpacing: -0.5,
  }),
  picked: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: theme.colors.text,
    borderRadius: theme.radius.pill,
  },
  readout: {
    padding: 4,
    borderRadius: theme.radius.row + 4,
    backgroundColor: theme.colors.surface,
  },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  swatch: (width: number, height: number, backgroundColor: string) => ({
    width,
    height,
    borderRadius: Math.min(width, height) / 2,
    backgroundColor,
  }),
  unrated: {
    width: 9,
    height: 9,
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: theme.colors.muted,
  },
  ribbon: { width: 6, height: 14, backgroundColor: theme.sun.trip },
}));
