import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../../utils/useRequiredContext';
import type { AppLock } from '../store/AppLock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}

/** Whether the lock screen or the app-switcher cover hides the content. Screens stay mounted underneath. */
export function useIsLocked(): boolean {
  return useStore(
    useAppLock().store,
    ({ isLocked, isEnabled, appState }) => isLocked || (isEnabled && appState !== 'active'),
  );
}

export function useIsBiometricUnlockEnabled(): boolean {
  return useStore(useAppLock().store, (state) => state.isEnabled);
}
