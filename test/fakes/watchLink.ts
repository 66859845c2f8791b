import type { WatchAvailability, WatchLinkService } from '../../src/services/watchLink';

export function createFakeWatchLink() {
  const listeners = new Set<() => void>();
  let availability: WatchAvailability = 'ready';

  const service = {
    getAvailability: () => availability,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    sendOffer: jest.fn<Promise<void>, [serverUrl: string, secret: string]>().mockResolvedValue(undefined),
  } satisfies WatchLinkService;

  return {
    ...service,
    setAvailability(newAvailability: WatchAvailability) {
      availability = newAvailability;
      listeners.forEach((listener) => listener());
    },
  };
}
