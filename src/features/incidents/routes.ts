import type { FeatureRoutes } from '../../navigation/types';

export const incidentsRoutes: FeatureRoutes = {
  screens: [],
};
