import type { Unsubscribe } from './types';

/** `unsupported` is any phone but an iPhone. */
export type WatchAvailability = 'unsupported' | 'noWatch' | 'appNotInstalled' | 'ready';

export interface WatchLinkService {
  getAvailability: () => WatchAvailability;
  /** Calls `listener` when the availability may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** Passes a pairing secret to the watch app, which receives it when it next runs. */
  sendOffer: (serverUrl: string, secret: string) => Promise<void>;
}
