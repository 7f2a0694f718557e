import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

/** Our theme in the terms of Paper, for its snackbar and ripples. */
export const paperThemeOf = ({ isDark, colors }: Theme): MD3Theme => {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accentText,
      onPrimary: colors.page,
      primaryContainer: colors.group,
      onPrimaryContainer: colors.text,
      secondary: colors.muted,
      secondaryContainer: colors.group,
      onSecondaryContainer: colors.text,
      tertiaryContainer: colors.group,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.well,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      outlineVariant: colors.line,
      error: colors.danger,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onToast,
      inversePrimary: colors.toastAction,
      backdrop: colors.scrim,
      elevation: {
        ...base.colors.elevation,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
};
