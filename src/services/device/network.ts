import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createDeviceNetwork(): NetworkService {
  // NetInfo's own reachability test calls a third-party host. The app probes its server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let previousNetwork: string | undefined;
      // NetInfo also reports the initial state, and details such as the signal strength.
      return NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false;
        const network: string = isConnected ? state.type : 'none';
        const hasChanged = previousNetwork === undefined ? !isConnected : network !== previousNetwork;
        previousNetwork = network;
        if (hasChanged) listener(isConnected);
      });
    },
  };
}
