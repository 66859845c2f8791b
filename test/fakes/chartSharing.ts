import type { ChartSharingService } from '../../src/services/chartSharing';

export function createFakeChartSharing() {
  return {} satisfies ChartSharingService;
}
