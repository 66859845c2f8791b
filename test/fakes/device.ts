import type { BiometricsService, DeviceStorage } from '../../src/services/types';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: DeviceStorage = {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
  return { ...storage, values };
}

/** A subscription service whose events the test emits. */
export function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Has no hardware until the test changes `getAvailability`. Every prompt succeeds. */
export function createFakeBiometrics(): jest.Mocked<BiometricsService> {
  let storedSecret: string | undefined;
  return jest.mocked<BiometricsService>({
    getAvailability: jest.fn(() => Promise.resolve('noHardware')),
    storeSecret: jest.fn((secret) => {
      storedSecret = secret;
      return Promise.resolve(true);
    }),
    readSecret: jest.fn(() =>
      Promise.resolve(storedSecret ? { status: 'success', secret: storedSecret } : { status: 'invalidated' }),
    ),
    deleteSecret: jest.fn(() => Promise.resolve((storedSecret = undefined))),
  });
}
