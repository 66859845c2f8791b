import type { ChartSharingService, SharedFile } from '../../src/services/chartSharing';

export function createFakeChartSharing() {
  return {
    shareFile: jest.fn((_file: SharedFile) => Promise.resolve()),
    eraseFiles: () => Promise.resolve(),
  } satisfies ChartSharingService;
}
