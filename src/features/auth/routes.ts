import type { FeatureRoutes } from '../../navigation/types';
import { StepUpHost } from './components/StepUpHost';

export const authRoutes: FeatureRoutes = {
  screens: [],
  SessionEffects: StepUpHost,
  eraseLocalData: ({ biometrics }) => biometrics.deleteSecret(),
};
