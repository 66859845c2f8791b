import { type NativeModule, requireOptionalNativeModule } from 'expo';

import type { WatchLinkService } from '../watchLink';

type WatchLinkModule = InstanceType<typeof NativeModule<{ onAvailabilityChange: () => void }>> &
  Pick<WatchLinkService, 'getAvailability' | 'sendOffer'>;

const UNSUPPORTED_WATCH_LINK: WatchLinkService = {
  getAvailability: () => 'unsupported',
  subscribe: () => () => undefined,
  sendOffer: () => Promise.reject(new Error('The WatchLink module is not part of this build')),
};

export function createDeviceWatchLink(): WatchLinkService {
  // modules/watch-link is built for iOS only.
  const nativeModule = requireOptionalNativeModule<WatchLinkModule>('WatchLink');
  if (!nativeModule) return UNSUPPORTED_WATCH_LINK;

  return {
    getAvailability: () => nativeModule.getAvailability(),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onAvailabilityChange', listener);
      return () => subscription.remove();
    },
    sendOffer: (serverUrl, secret) => nativeModule.sendOffer(serverUrl, secret),
  };
}
