import { StatusBar } from 'expo-status-bar';

import { useAppTheme } from '../theme';

export function ThemedStatusBar() {
  return <StatusBar style={useAppTheme().isDark ? 'light' : 'dark'} />;
}
