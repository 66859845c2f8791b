import type { AlertsService } from '../../src/services/alerts';

export function createPreviewAlerts(): AlertsService {
  return {};
}
