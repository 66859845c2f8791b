import type { WatchLinkService } from '../../src/services/watchLink';

export function createPreviewWatchLink(): WatchLinkService {
  return {};
}
