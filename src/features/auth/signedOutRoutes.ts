import type { FeatureRoutes } from '../../navigation/types';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { InvitationScreen } from './screens/InvitationScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { TwoStepCodeScreen } from './screens/TwoStepCodeScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SignIn: { message: string; serverUrl: string; email?: string } | undefined;
    TwoStepCode: { serverUrl: string; email: string; totpToken: string };
    ForgotPassword: { serverAddress: string; email: string };
    ResetPassword: { token: string; server?: string };
    Invitation: { token: string; server?: string };
  }
}

export const INVITATION_PATH = 'invitation/:token';
export const RESET_PASSWORD_PATH = 'password-reset/:token';

export const signedOutRoutes: FeatureRoutes = {
  screens: [
    { name: 'SignIn', component: SignInScreen },
    { name: 'TwoStepCode', component: TwoStepCodeScreen },
    { name: 'ForgotPassword', component: ForgotPasswordScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen, path: RESET_PASSWORD_PATH },
    { name: 'Invitation', component: InvitationScreen, path: INVITATION_PATH },
  ],
};
