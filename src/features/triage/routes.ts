import type { FeatureRoutes } from '../../navigation/types';
import type { IncidentFilter } from '../incidents/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    IncidentDetail: { incidentId: string };
  }
  interface TabParams {
    Incidents: { filter: IncidentFilter; viewId?: string } | undefined;
  }
}

export const triageRoutes: FeatureRoutes = {
  screens: [],
};
