import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Watch: undefined;
  }
}

export const watchRoutes: FeatureRoutes = {
  screens: [],
};
