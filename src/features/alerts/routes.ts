import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Readiness: undefined;
  }
}

export const alertsRoutes: FeatureRoutes = {
  screens: [],
};
