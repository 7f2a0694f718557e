import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  choice: (backgroundColor: string, isChosen: boolean) => ({
    width: 51,
    height: 51,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: isChosen ? 2 : 0,
    borderColor: theme.colors.text,
    borderRadius: theme.radius.pill,
    backgroundColor,
  }),
}));
