import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back action with `onBack` while the caller is mounted and `isEnabled` is true. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
