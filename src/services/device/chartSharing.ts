import type { ChartSharingService } from '../chartSharing';

export function createDeviceChartSharing(): ChartSharingService {
  return {};
}
