import { useInvalidateOnEvent } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { HandoverScreen } from './screens/HandoverScreen';
import { IncidentTimelineScreen } from './screens/IncidentTimelineScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Handover: undefined;
    IncidentTimeline: { incidentId: string };
  }
}

function HandoverEffects(): null {
  useInvalidateOnEvent('incident.update', ['/handover', '/incidents/{id}/timeline']);
  return null;
}

export const handoverRoutes: FeatureRoutes = {
  screens: [
    { name: 'Handover', component: HandoverScreen, path: 'handover' },
    { name: 'IncidentTimeline', component: IncidentTimelineScreen, path: 'incidents/:incidentId/timeline' },
  ],
  SessionEffects: HandoverEffects,
};
