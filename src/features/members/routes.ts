import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Members: undefined;
  }
}

export const membersRoutes: FeatureRoutes = {
  screens: [],
};
