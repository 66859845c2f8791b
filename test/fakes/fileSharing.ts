import type { FileSharingService, SharedFile } from '../../src/services/fileSharing';

export function createFakeFileSharing() {
  return {
    shareFile: jest.fn((_file: SharedFile) => Promise.resolve()),
    eraseFiles: () => Promise.resolve(),
  } satisfies FileSharingService;
}
