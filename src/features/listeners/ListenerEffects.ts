import { useEffect } from 'react';

import { useInvalidateOnEvent } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { useIsLocked } from '../auth/hooks/useAppLock';
import { useActiveListeners } from './hooks/useListeners';
import { useAlertPermission, usePushRegistration, useRequestAlertPermission } from './hooks/usePushSetup';

/** Keeps this phone registered for pushes, and asks for the permission once a listener needs it. */
export function ListenerEffects(): null {
  const { alerts } = useServices();
  const { refetch: registerDevice } = usePushRegistration();
  const { mutate: requestPermission } = useRequestAlertPermission();
  const isUndetermined = useAlertPermission().data?.status === 'undetermined';
  const hasActiveListener = useActiveListeners().length > 0;
  const shouldRequestPermission = !useIsLocked() && isUndetermined && hasActiveListener;

  useInvalidateOnEvent('listener.update', ['/listeners']);
  useEffect(() => alerts.subscribeToTokenChanges(() => void registerDevice()), [alerts, registerDevice]);
  useEffect(() => {
    if (shouldRequestPermission) requestPermission();
  }, [shouldRequestPermission, requestPermission]);

  return null;
}
