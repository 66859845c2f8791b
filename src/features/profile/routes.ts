import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import type { FeatureRoutes } from '../../navigation/types';
import { ProfileScreen } from './screens/ProfileScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Profile: undefined;
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: [],
  tab: { name: 'Profile', component: ProfileScreen, icon: CircleUserRound, path: 'profile' },
};
