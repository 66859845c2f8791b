import type { WatchLinkService } from '../../src/services/watchLink';

export function createFakeWatchLink() {
  return {} satisfies WatchLinkService;
}
