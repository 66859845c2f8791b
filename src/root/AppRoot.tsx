import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BrandCover } from '../features/auth/components/BrandCover';
import { PendingLinkContext, usePendingLinkState } from '../navigation/links';
import type { FeatureRoutes } from '../navigation/types';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { fontAssets, ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionRoot } from './SessionRoot';
import { ThemedStatusBar } from './ThemedStatusBar';

interface AppRootProps {
  services: Services;
  features: FeatureRoutes[];
}

/** The whole app. The entry point supplies the services and the safe-area context. */
export function AppRoot({ services, features }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const pendingLink = usePendingLinkState(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <PendingLinkContext value={pendingLink}>
            <ThemeProvider>
              <ThemedStatusBar />
              <ErrorBoundary crashReporter={services.crashReporter}>
                {areFontsLoaded || fontError ? <SessionRoot features={features} /> : <BrandCover />}
              </ErrorBoundary>
            </ThemeProvider>
          </PendingLinkContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
