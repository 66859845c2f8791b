import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { AlertEffects } from './AlertEffects';
import { DeliveryLogScreen } from './screens/DeliveryLogScreen';
import { MutesScreen } from './screens/MutesScreen';
import { ReadinessScreen } from './screens/ReadinessScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Readiness: undefined;
    Mutes: undefined;
    DeliveryLog: { incidentId: string };
  }
}

declare module '../../api/socketEvents' {
  interface SocketEvents {
    'notification.new': Schemas['NotificationEvent'];
  }
}

export const alertsRoutes: FeatureRoutes = {
  screens: [
    { name: 'Readiness', component: ReadinessScreen, path: 'readiness' },
    { name: 'Mutes', component: MutesScreen, path: 'mutes' },
    { name: 'DeliveryLog', component: DeliveryLogScreen },
  ],
  SessionEffects: AlertEffects,
  eraseLocalData: ({ alerts }) => alerts.clearAll(),
};
