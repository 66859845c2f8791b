import type { FeatureRoutes } from '../../navigation/types';
import { IncidentEffects } from './IncidentEffects';

export const incidentsRoutes: FeatureRoutes = {
  screens: [],
  SessionEffects: IncidentEffects,
};
