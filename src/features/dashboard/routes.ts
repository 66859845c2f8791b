import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface TabParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes: FeatureRoutes = {
  screens: [],
};
