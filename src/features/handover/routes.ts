import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Handover: undefined;
  }
}

export const handoverRoutes: FeatureRoutes = {
  screens: [],
};
