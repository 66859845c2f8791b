import type { DeviceStorage, KeyValueStore } from '../services/types';

const KEY_PREFIX = 'account.';

/** Returns storage that belongs to one sign-in. It ignores writes once `isActive` returns false. */
export function createAccountStorage(
  storage: DeviceStorage,
  storageId: string,
  isActive: () => boolean,
): KeyValueStore {
  const getFullKey = (key: string) => `${KEY_PREFIX}${storageId}.${key}`;
  return {
    getItem: (key) => storage.getItem(getFullKey(key)),
    setItem: async (key, value) => (isActive() ? storage.setItem(getFullKey(key), value) : undefined),
    removeItem: (key) => storage.removeItem(getFullKey(key)),
  };
}

export async function eraseAccountStorage(storage: DeviceStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => storage.removeItem(key)));
}
