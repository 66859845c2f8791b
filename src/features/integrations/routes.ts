import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Integrations: undefined;
    ConnectionStatus: undefined;
  }
}

export const integrationsRoutes: FeatureRoutes = {
  screens: [],
};
