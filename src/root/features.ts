import { alertsRoutes } from '../features/alerts/routes';
import { authRoutes } from '../features/auth/routes';
import { chatRoutes } from '../features/chat/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { exploreRoutes } from '../features/explore/routes';
import { handoverRoutes } from '../features/handover/routes';
import { incidentsRoutes } from '../features/incidents/routes';
import { integrationsRoutes } from '../features/integrations/routes';
import { listenersRoutes } from '../features/listeners/routes';
import { membersRoutes } from '../features/members/routes';
import { profileRoutes } from '../features/profile/routes';
import { triageRoutes } from '../features/triage/routes';
import { viewsRoutes } from '../features/views/routes';
import { watchRoutes } from '../features/watch/routes';
import type { FeatureRoutes } from '../navigation/types';

/** Tabs appear in this order. */
export const FEATURES: FeatureRoutes[] = [
  authRoutes,
  integrationsRoutes,
  dashboardRoutes,
  incidentsRoutes,
  triageRoutes,
  viewsRoutes,
  exploreRoutes,
  listenersRoutes,
  alertsRoutes,
  chatRoutes,
  membersRoutes,
  watchRoutes,
  handoverRoutes,
  profileRoutes,
];
