import { CommonActions, useNavigation } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';
import { useEffect, type ReactElement } from 'react';

import type { FeatureRoutes, ScreenParams } from '../src/navigation/types';
import { AppRoot } from '../src/root/AppRoot';
import { createTestEnvironment, type EnvironmentOptions, type TestEnvironment } from './createTestEnvironment';

export interface RenderOptions extends EnvironmentOptions {
  /** The features whose screens and SessionEffects are mounted. */
  features?: FeatureRoutes[];
  /** Replaces the new environment, for fakes that are set up before the first render. */
  environment?: TestEnvironment;
}

/** Renders the real app root with `features`, on fake services. */
export async function renderApp({ features = [], ...options }: RenderOptions) {
  const environment = options.environment ?? (await createTestEnvironment(options));
  const { server, services } = environment;
  const app = <AppRoot services={services} features={features} />;
  render(app);

  return {
    ...environment,
    openLink: (url: string) => act(() => services.links.emit(url)),
    setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      act(() => services.network.emit(isOnline));
    },
    /** Simulates a killed and relaunched app: only the fake storage survives. */
    restartApp() {
      screen.unmount();
      render(app);
    },
  };
}

/** Renders `element` as the first tab of the signed-in app. Resolves once it is mounted. */
export async function renderWithProviders(element: ReactElement, { features = [], ...options }: RenderOptions = {}) {
  const TestScreen = () => element;
  const hostFeature: FeatureRoutes = {
    screens: [],
    tab: { name: 'Dashboard', component: TestScreen, icon: House, path: 'dashboard' },
  };
  const otherFeatures = features.map((feature) =>
    feature.tab?.name === 'Dashboard' ? { ...feature, tab: undefined } : feature,
  );
  const app = await renderApp({ ...options, features: [hostFeature, ...otherFeatures] });
  await screen.findByTestId('tab-bar', { includeHiddenElements: true });
  return app;
}

function Redirect({ name, params }: { name: string; params?: object }) {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(CommonActions.navigate(name, params)), [navigation, name, params]);
  return null;
}

/** Opens the stack screen `name`, which one of `options.features` must define. */
export function renderScreen<Name extends keyof ScreenParams>(
  name: Name,
  params: ScreenParams[Name],
  options: RenderOptions,
) {
  return renderWithProviders(<Redirect name={name} params={params} />, options);
}
