import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService } from '../types';

export const deviceAppState: AppStateService = {
  subscribe(listener) {
    function reportState(state: AppStateStatus) {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    }
    // A notification action can launch the app in the background, where a biometric prompt would fail.
    if (AppState.currentState === 'background') reportState('background');
    const subscription = AppState.addEventListener('change', reportState);
    return () => subscription.remove();
  },
};
