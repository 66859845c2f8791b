export type ChartSharingService = Record<string, never>;
