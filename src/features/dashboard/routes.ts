import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

import type { FeatureRoutes } from '../../navigation/types';
import { DashboardScreen } from './screens/DashboardScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes: FeatureRoutes = {
  screens: [],
  tab: { name: 'Dashboard', component: DashboardScreen, icon: LayoutDashboard, path: 'dashboard' },
};
