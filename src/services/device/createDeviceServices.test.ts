import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('./alerts', () => ({ createDeviceAlerts: jest.fn() }));
jest.mock('./media', () => ({ createDeviceMedia: jest.fn() }));

test('NetInfo is configured before Bugsnag can start its default reachability test', () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'api-key';

  createDeviceServices();

  const [configureOrder = Infinity] = jest.mocked(NetInfo.configure).mock.invocationCallOrder;
  expect(jest.mocked(Bugsnag.start).mock.invocationCallOrder[0]).toBeGreaterThan(configureOrder);
});
