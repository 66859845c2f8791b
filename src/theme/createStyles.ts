import { StyleSheet } from 'react-native';

import { useAppTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type AppTheme } from './themes';

/** Builds the style sheet of both themes once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: AppTheme) => Styles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): Styles {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
