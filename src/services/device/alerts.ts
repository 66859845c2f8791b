import type { AlertsService } from '../alerts';

export function createDeviceAlerts(): AlertsService {
  return {};
}
