import type { MediaService } from '../../src/services/media';

export function createFakeMedia() {
  return {} satisfies MediaService;
}
