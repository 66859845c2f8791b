import type { WatchAvailability, WatchLinkService } from '../../src/services/watchLink';

/** localStorage `preview.watch` selects the availability, and `preview.watchOffer` receives the latest offer. */
export function createPreviewWatchLink(): WatchLinkService {
  return {
    getAvailability: () => (localStorage.getItem('preview.watch') as WatchAvailability | null) ?? 'noWatch',
    subscribe: () => () => undefined,
    sendOffer: (serverUrl, secret) =>
      Promise.resolve(localStorage.setItem('preview.watchOffer', JSON.stringify({ serverUrl, secret }))),
  };
}
