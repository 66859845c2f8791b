import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useThemePreference } from './themePreference';
import { darkTheme, lightTheme, type AppTheme } from './themes';

const ThemeContext = createContext(lightTheme);

/** Provides the app theme, the Paper theme and Paper's portal host. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const preference = useThemePreference((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
