export type AlertsService = Record<string, never>;
