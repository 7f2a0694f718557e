import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  touch: { _web: { userSelect: 'none' } },
  dimmed: { opacity: 0.55 },
  shield: (x: number, y: number) => ({
    position: 'absolute',
    left: x - theme.touch / 2,
    top: y - theme.touch / 2,
    width: theme.touch,
    height: theme.touch,
  }),
}));
