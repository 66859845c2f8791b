import type { FeatureRoutes } from '../../navigation/types';
import { WatchScreen } from './screens/WatchScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Watch: undefined;
  }
}

export const watchRoutes: FeatureRoutes = {
  screens: [{ name: 'Watch', component: WatchScreen, path: 'watch' }],
};
