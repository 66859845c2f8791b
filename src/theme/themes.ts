import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { darkShadows, lightShadows } from './metrics';
import { createTones } from './tones';
import { typography } from './typography';

const paperFonts = configureFonts({
  config: {
    headlineSmall: typography.title,
    titleMedium: typography.heading,
    bodyLarge: typography.body,
    bodyMedium: typography.body,
    bodySmall: typography.label,
    labelLarge: typography.labelStrong,
    labelMedium: typography.caption,
    labelSmall: typography.badge,
  },
});

function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: { ...paperFonts, default: { ...paperFonts.default, fontFamily: typography.body.fontFamily } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surfaceRaised },
    },
  };
}

function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

function createTheme(colors: Colors, isDark: boolean) {
  return {
    isDark,
    colors,
    tones: createTones(colors, isDark),
    shadows: isDark ? darkShadows : lightShadows,
    paper: createPaperTheme(colors, isDark),
    navigation: createNavigationTheme(colors, isDark),
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
