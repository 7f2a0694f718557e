import { StyleSheet } from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  readout: {
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.well,
  },
  body: (hasSteps: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 54,
    paddingVertical: 6,
    paddingHorizontal: hasSteps ? 0 : 12,
  }),
  detail: (hasSteps: boolean) => ({
    paddingLeft: hasSteps ? theme.touch : 12,
    paddingRight: 12,
    paddingBottom: 10,
  }),
  figure: { flexGrow: 1, marginRight: 6 },
}));
