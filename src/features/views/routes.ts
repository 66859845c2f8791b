import type { FeatureRoutes } from '../../navigation/types';
import { SavedViewsScreen } from './screens/SavedViewsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SavedViews: undefined;
  }
}

export const viewsRoutes: FeatureRoutes = {
  screens: [{ name: 'SavedViews', component: SavedViewsScreen, path: 'views' }],
};
