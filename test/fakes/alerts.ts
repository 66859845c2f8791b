import type { AlertsService } from '../../src/services/alerts';

export function createFakeAlerts() {
  return {} satisfies AlertsService;
}
