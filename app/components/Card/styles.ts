import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: (tone: 'surface' | 'feature' | 'group') => ({
    gap: 8,
    padding: tone === 'feature' ? 22 : 18,
    borderRadius: tone === 'surface' ? theme.radius.panel : theme.radius.card,
    backgroundColor: theme.colors[tone],
    boxShadow: theme.shadow,
  }),
}));
