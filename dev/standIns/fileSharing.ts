import { getSharedFileName, SHARED_FILE_FORMATS, type FileSharingService } from '../../src/services/fileSharing';

/** Downloads the file in place of the system's share sheet. */
export function createPreviewFileSharing(): FileSharingService {
  return {
    shareFile(file) {
      const { mimeType, encoding } = SHARED_FILE_FORMATS[file.type];
      const anchor = document.createElement('a');
      anchor.download = getSharedFileName(file);
      anchor.href = `data:${mimeType};${encoding},${encodeURIComponent(file.content)}`;
      anchor.click();
      return Promise.resolve();
    },
    eraseFiles: () => Promise.resolve(),
  };
}
