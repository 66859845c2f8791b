import type { Schemas } from '../../api';
import type { FeatureRoutes } from '../../navigation/types';
import { AuthEffects } from './components/AuthEffects';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { SecurityScreen } from './screens/SecurityScreen';
import { SignOutRequiredScreen } from './screens/SignOutRequiredScreen';
import { TwoStepSetupScreen } from './screens/TwoStepSetupScreen';
import { INVITATION_PATH, RESET_PASSWORD_PATH } from './signedOutRoutes';

declare module '../../navigation/types' {
  interface ScreenParams {
    Security: undefined;
    TwoStepSetup: Schemas['TotpEnrollment'];
    ChangePassword: undefined;
  }
}

export const authRoutes: FeatureRoutes = {
  screens: [
    { name: 'Security', component: SecurityScreen, path: 'security' },
    { name: 'TwoStepSetup', component: TwoStepSetupScreen },
    { name: 'ChangePassword', component: ChangePasswordScreen },
    { name: 'Invitation', component: SignOutRequiredScreen, path: INVITATION_PATH },
    { name: 'ResetPassword', component: SignOutRequiredScreen, path: RESET_PASSWORD_PATH },
  ],
  SessionEffects: AuthEffects,
  eraseLocalData: ({ biometrics }) => biometrics.deleteSecret(),
};
