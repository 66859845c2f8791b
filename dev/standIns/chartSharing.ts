import type { ChartSharingService } from '../../src/services/chartSharing';

export function createPreviewChartSharing(): ChartSharingService {
  return {};
}
