import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createDeviceNetwork(): NetworkService {
  // NetInfo's own reachability test calls a third-party host. The app probes its server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
