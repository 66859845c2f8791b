import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { SessionManagerContext } from '../api/contexts';
import { SessionManager } from '../api/SessionManager';
import { ErrorStateView } from '../components/ErrorStateView';
import { ScreenLayout } from '../components/ScreenLayout';
import { BrandCover } from '../features/auth/components/BrandCover';
import type { FeatureRoutes } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutRoot } from './SignedOutRoot';

/** Restores the stored session and renders the part of the app that fits its state. */
export function SessionRoot({ features }: { features: FeatureRoutes[] }) {
  const services = useServices();
  const [sessionManager] = useState(() => {
    const eraseFeatureData = () => Promise.all(features.map(async (feature) => feature.eraseLocalData?.(services)));
    return new SessionManager(services, eraseFeatureData);
  });
  const state = useStore(sessionManager.store);

  useEffect(() => {
    void sessionManager.restore();
    // The secure store is unreadable between a reboot and the first unlock.
    return services.appState.subscribe((appState) => {
      if (appState === 'active' && sessionManager.store.getState().status === 'unreadable')
        void sessionManager.restore();
    });
  }, [sessionManager, services]);

  return (
    <SessionManagerContext value={sessionManager}>
      {state.status === 'restoring' && <BrandCover />}
      {state.status === 'unreadable' && (
        <ScreenLayout>
          <ErrorStateView
            title="Couldn’t open your account"
            message="Your phone’s secure storage isn’t available. You’re still signed in. Unlock your phone and try again."
            onRetry={() => void sessionManager.restore()}
          />
        </ScreenLayout>
      )}
      {state.status === 'signedOut' && <SignedOutRoot />}
      {state.status === 'signedIn' && (
        <SignedInRoot key={state.session.storageId} session={state.session} features={features} />
      )}
    </SessionManagerContext>
  );
}
