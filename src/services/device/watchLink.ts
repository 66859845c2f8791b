import type { WatchLinkService } from '../watchLink';

export function createDeviceWatchLink(): WatchLinkService {
  return {};
}
