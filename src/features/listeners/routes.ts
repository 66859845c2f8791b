import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Listeners: undefined;
  }
}

export const listenersRoutes: FeatureRoutes = {
  screens: [],
};
