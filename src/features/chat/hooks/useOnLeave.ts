import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Calls `onLeave` when another screen covers this one, or the app goes to the background. */
export function useOnLeave(onLeave: () => void): void {
  const { appState } = useServices();
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => navigation.addListener('blur', () => handleLeave()), [navigation]);
  useEffect(() => appState.subscribe((state) => state === 'background' && handleLeave()), [appState]);
}
