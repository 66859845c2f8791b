import type { FeatureRoutes } from '../../navigation/types';

export const authRoutes: FeatureRoutes = {
  screens: [],
};
