export type MediaService = Record<string, never>;
