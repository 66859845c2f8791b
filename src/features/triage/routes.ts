import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    IncidentDetail: { incidentId: string };
  }
  interface TabParams {
    Incidents: undefined;
  }
}

export const triageRoutes: FeatureRoutes = {
  screens: [],
};
