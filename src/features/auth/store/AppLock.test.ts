import { createFakeBiometrics, createMemoryStorage } from '../../../../test/fakes/device';
import { AppLock, LOCK_AFTER_BACKGROUND_MS } from './AppLock';

function stayInBackground(appLock: AppLock, durationMs: number): void {
  appLock.handleAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  appLock.handleAppState('inactive');
  appLock.handleAppState('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [LOCK_AFTER_BACKGROUND_MS - 1, false],
  [LOCK_AFTER_BACKGROUND_MS, true],
  [-1, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, expectedIsLocked) => {
  const appLock = new AppLock(createMemoryStorage(), createFakeBiometrics());
  await appLock.enable('secret');

  stayInBackground(appLock, durationMs);

  expect(appLock.store.getState().isLocked).toBe(expectedIsLocked);
});

test('never locks while biometric unlock is off', () => {
  const appLock = new AppLock(createMemoryStorage(), createFakeBiometrics());

  stayInBackground(appLock, LOCK_AFTER_BACKGROUND_MS);

  expect(appLock.store.getState().isLocked).toBe(false);
});

test('stays off when the prompt is cancelled', async () => {
  const biometrics = createFakeBiometrics();
  biometrics.storeSecret.mockResolvedValue(false);
  const appLock = new AppLock(createMemoryStorage(), biometrics);

  await appLock.enable('secret');

  expect(appLock.store.getState().isEnabled).toBe(false);
});

test('locks when the setting cannot be read', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Storage is busy'));
  const appLock = new AppLock(storage, createFakeBiometrics());

  await appLock.load();

  expect(appLock.store.getState().isLocked).toBe(true);
});
