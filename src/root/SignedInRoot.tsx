import { ConnectionProvider } from '../api/ConnectionProvider';
import type { Session } from '../api/SessionManager';
import { AppLockGate } from '../features/auth/components/AppLockGate';
import { CurrentUserGate } from '../features/auth/components/CurrentUserGate';
import { useIsLocked } from '../features/auth/hooks/useAppLock';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { StackNavigator } from '../navigation/StackNavigator';
import type { FeatureRoutes } from '../navigation/types';

function SignedInNavigation({ features }: { features: FeatureRoutes[] }) {
  return (
    <NavigationRoot features={features} canOpenLinks={!useIsLocked()}>
      <StackNavigator features={features} />
      {features.map(({ SessionEffects }, index) => SessionEffects && <SessionEffects key={index} />)}
    </NavigationRoot>
  );
}

export function SignedInRoot({ session, features }: { session: Session; features: FeatureRoutes[] }) {
  return (
    <ConnectionProvider session={session}>
      <CurrentUserGate>
        <AppLockGate>
          <SignedInNavigation features={features} />
        </AppLockGate>
      </CurrentUserGate>
    </ConnectionProvider>
  );
}
