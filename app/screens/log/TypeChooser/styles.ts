import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  tiles: { marginTop: 4 },
  tile: (isMain: boolean) => ({
    flex: 1,
    minHeight: 120,
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    backgroundColor: isMain ? theme.colors.accent : theme.colors.feature,
  }),
}));
