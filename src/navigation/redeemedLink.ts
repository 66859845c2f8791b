import type { KeyValueStore } from '../services/types';

// Each time that Android restores the app's task in a new process, it reports the link that first launched it.
const STORAGE_KEY = 'redeemedLinkToken';

/** Makes the app ignore the single-use link that holds `token`. The server has already invalidated the token. */
export function markLinkRedeemed(storage: KeyValueStore, token: string): void {
  storage.setItem(STORAGE_KEY, token).catch(() => undefined);
}

export async function isLinkRedeemed(storage: KeyValueStore, url: string): Promise<boolean> {
  const token = await storage.getItem(STORAGE_KEY).catch(() => null);
  return token === url.split('?')[0]?.split('/').at(-1);
}
