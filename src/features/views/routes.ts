import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    SavedViews: undefined;
  }
}

export const viewsRoutes: FeatureRoutes = {
  screens: [],
};
