export type WatchLinkService = Record<string, never>;
