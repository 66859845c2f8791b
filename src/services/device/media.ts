import type { MediaService } from '../media';

export function createDeviceMedia(): MediaService {
  return {};
}
