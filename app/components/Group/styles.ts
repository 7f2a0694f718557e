import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  group: {
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.group,
  },
  divided: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
}));
