import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    HostDetail: { serverId: string; hostId: string };
    ItemChart: { serverId: string; itemId: string; from?: string; to?: string };
  }
  interface TabParams {
    Explore: undefined;
  }
}

export const exploreRoutes: FeatureRoutes = {
  screens: [],
};
