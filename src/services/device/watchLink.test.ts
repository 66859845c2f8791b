import { requireOptionalNativeModule } from 'expo';

import { createDeviceWatchLink } from './watchLink';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function installNativeModule() {
  const subscription = { remove: jest.fn() };
  const nativeModule = { addListener: jest.fn(() => subscription), sendOffer: jest.fn() };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return { nativeModule, subscription };
}

test('a build without the native module is unsupported', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(createDeviceWatchLink().getAvailability()).toBe('unsupported');
});

test('passes the offer to the native module', async () => {
  const { nativeModule } = installNativeModule();

  await createDeviceWatchLink().sendOffer('https://nocturn.test', 'secret');

  expect(nativeModule.sendOffer).toHaveBeenCalledWith('https://nocturn.test', 'secret');
});

test('listens to availability changes until it is unsubscribed', () => {
  const { nativeModule, subscription } = installNativeModule();
  const listener = jest.fn();

  createDeviceWatchLink().subscribe(listener)();

  expect(nativeModule.addListener).toHaveBeenCalledWith('onAvailabilityChange', listener);
  expect(subscription.remove).toHaveBeenCalled();
});
