import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { requirePermission } from '../auth/components/requirePermission';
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
    { name: 'Integrations', component: requirePermission('admin_integrations', IntegrationsScreen) },
    { name: 'ConnectionStatus', component: ConnectionStatusScreen, path: 'connection-status' },
    { name: 'ServerDetail', component: requirePermission('admin_integrations', ServerDetailScreen) },
    { name: 'ServerEditor', component: requirePermission('admin_integrations', ServerEditorScreen) },
    { name: 'WebhookDetail', component: requirePermission('admin_integrations', WebhookDetailScreen) },
    { name: 'WebhookEditor', component: requirePermission('admin_integrations', WebhookEditorScreen) },
  ],
  SessionEffects: IntegrationEffects,
};
