import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useConnection } from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { AppLockContext, useAppLock, useIsBiometricUnlockEnabled, useIsLocked } from '../hooks/useAppLock';
import { useDeferredToasts } from '../hooks/useDeferredToasts';
import { LockScreen } from '../screens/LockScreen';
import { AppLock } from '../store/AppLock';
import { BrandCover } from './BrandCover';

function LockableContent({ children }: PropsWithChildren) {
  const isLocked = useStore(useAppLock().store, (state) => state.isLocked);
  const isHidden = useIsLocked();
  const isEnabled = useIsBiometricUnlockEnabled();
  const { appSwitcher } = useServices();
  useDeferredToasts(isHidden);

  useEffect(() => {
    if (!isEnabled) return;
    void appSwitcher.setContentHidden(true);
    return () => void appSwitcher.setContentHidden(false);
  }, [appSwitcher, isEnabled]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      {/* A view that is flattened only while visible would detach the native screens on each lock and unlock. */}
      <View aria-hidden={isHidden} collapsable={false} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <Portal.Host>{isLocked ? <LockScreen /> : <BrandCover />}</Portal.Host>
        </View>
      )}
    </>
  );
}

/** Covers `children` while the app is locked. They stay mounted, so alerts arrive and typed text survives. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { appState, biometrics } = useServices();
  const { storage } = useConnection();
  const [appLock] = useState(() => new AppLock(storage, biometrics));
  const isLoaded = useStore(appLock.store, (state) => state.isLoaded);

  useEffect(() => {
    void appLock.load();
    return appState.subscribe((state) => appLock.handleAppState(state));
  }, [appLock, appState]);

  if (!isLoaded) return <BrandCover />;
  return (
    <AppLockContext value={appLock}>
      <LockableContent>{children}</LockableContent>
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
