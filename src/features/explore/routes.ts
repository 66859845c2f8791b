import Compass from 'lucide-react-native/icons/compass';

import { useInvalidateOnEvent } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { ExploreScreen } from './screens/ExploreScreen';
import { HostDetailScreen } from './screens/HostDetailScreen';
import { ItemChartScreen } from './screens/ItemChartScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    HostDetail: { serverId: string; hostId: string };
    ItemChart: { serverId: string; itemId: string; from?: string; to?: string };
  }
  interface TabParams {
    Explore: undefined;
  }
}

/** Zabbix data is left to polling, so that an incident storm adds no load on Zabbix. */
function ExploreEffects(): null {
  useInvalidateOnEvent('incident.update', ['/incidents/{id}/context', '/servers/{id}/items/{itemId}/incidents']);
  return null;
}

export const exploreRoutes: FeatureRoutes = {
  screens: [
    { name: 'HostDetail', component: HostDetailScreen, path: 'servers/:serverId/hosts/:hostId' },
    { name: 'ItemChart', component: ItemChartScreen, path: 'servers/:serverId/items/:itemId' },
  ],
  tab: { name: 'Explore', component: ExploreScreen, icon: Compass, path: 'explore' },
  SessionEffects: ExploreEffects,
  eraseLocalData: ({ fileSharing }) => fileSharing.eraseFiles(),
};
