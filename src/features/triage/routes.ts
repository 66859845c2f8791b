import Siren from 'lucide-react-native/icons/siren';

import type { FeatureRoutes } from '../../navigation/types';
import { ACTIVE_FILTER } from '../incidents/filter';
import { useIncidentCount } from '../incidents/hooks/useIncidents';
import type { IncidentFilter } from '../incidents/types';
import { IncidentDetailScreen } from './screens/IncidentDetailScreen';
import { IncidentsScreen } from './screens/IncidentsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    IncidentDetail: { incidentId: string };
  }
  interface TabParams {
    Incidents: { filter: IncidentFilter; viewId?: string } | undefined;
  }
}

function useUnacknowledgedCount(): number {
  return useIncidentCount(ACTIVE_FILTER).data?.unacknowledgedCount ?? 0;
}

export const triageRoutes: FeatureRoutes = {
  screens: [{ name: 'IncidentDetail', component: IncidentDetailScreen, path: 'incidents/:incidentId' }],
  tab: {
    name: 'Incidents',
    component: IncidentsScreen,
    icon: Siren,
    path: 'incidents',
    useBadgeCount: useUnacknowledgedCount,
    badgeTone: 'danger',
  },
};
