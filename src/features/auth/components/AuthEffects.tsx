import { BiometricSetupPrompt } from './BiometricSetupPrompt';
import { StepUpHost } from './StepUpHost';

export function AuthEffects() {
  return (
    <>
      <BiometricSetupPrompt />
      <StepUpHost />
    </>
  );
}
