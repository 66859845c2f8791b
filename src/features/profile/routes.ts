import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface TabParams {
    Profile: undefined;
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: [],
};
