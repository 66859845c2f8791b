import type { MediaService } from '../../src/services/media';

export function createPreviewMedia(): MediaService {
  return {};
}
