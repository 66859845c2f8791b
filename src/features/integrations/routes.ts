import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { IntegrationEffects } from './components/IntegrationEffects';
import { ConnectionStatusScreen } from './screens/ConnectionStatusScreen';
import { IntegrationsScreen } from './screens/IntegrationsScreen';
import { ServerDetailScreen } from './screens/ServerDetailScreen';
import { ServerEditorScreen } from './screens/ServerEditorScreen';
import { WebhookDetailScreen } from './screens/WebhookDetailScreen';
import { WebhookEditorScreen } from './screens/WebhookEditorScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Integrations: undefined;
    ConnectionStatus: undefined;
    ServerDetail: { serverId: string };
    ServerEditor: { server?: Schemas['MonitoringServer'] } | undefined;
    WebhookDetail: { sourceId: string };
    WebhookEditor: { webhook?: Schemas['WebhookSource'] } | undefined;
  }
}

export const integrationsRoutes: FeatureRoutes = {
  screens: [
    { name: 'Integrations', component: IntegrationsScreen },
    { name: 'ConnectionStatus', component: ConnectionStatusScreen, path: 'connection-status' },
    { name: 'ServerDetail', component: ServerDetailScreen },
    { name: 'ServerEditor', component: ServerEditorScreen },
    { name: 'WebhookDetail', component: WebhookDetailScreen },
    { name: 'WebhookEditor', component: WebhookEditorScreen },
  ],
  SessionEffects: IntegrationEffects,
};
