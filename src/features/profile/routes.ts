import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import type { FeatureRoutes } from '../../navigation/types';
import { PersonalTokenScreen } from './screens/PersonalTokenScreen';
import { ProfileScreen } from './screens/ProfileScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    PersonalToken: { serverId: string };
  }
  interface TabParams {
    Profile: undefined;
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: [{ name: 'PersonalToken', component: PersonalTokenScreen }],
  tab: { name: 'Profile', component: ProfileScreen, icon: CircleUserRound, path: 'profile' },
};
