import type { FeatureRoutes } from '../../navigation/types';
import { SignInScreen } from './screens/SignInScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SignIn: { message: string; serverUrl: string; email?: string } | undefined;
    TwoStepCode: { serverUrl: string; email: string; totpToken: string };
    ForgotPassword: { serverAddress: string; email: string };
    ResetPassword: { token: string; server?: string };
    Invitation: { token: string; server?: string };
  }
}

export const signedOutRoutes: FeatureRoutes = {
  screens: [{ name: 'SignIn', component: SignInScreen }],
};
