import { getSharedFileName, SHARED_FILE_FORMATS, type ChartSharingService } from '../../src/services/chartSharing';

/** Downloads the file in place of the system's share sheet. */
export function createPreviewChartSharing(): ChartSharingService {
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
