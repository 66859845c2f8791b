import { authRoutes } from '../features/auth/routes';
import { profileRoutes } from '../features/profile/routes';
import { getLinkAction } from './linkActions';

const FEATURES = [authRoutes, profileRoutes];

test('passes path and query parameters to the screen', () => {
  const action = getLinkAction('nocturn://invitation/abc?server=https%3A%2F%2Facme.test', FEATURES);

  expect(action).toMatchObject({
    payload: { name: 'Invitation', params: { token: 'abc', server: 'https://acme.test' } },
  });
});

test('opens a tab', () => {
  expect(getLinkAction('nocturn://profile', FEATURES)).toMatchObject({
    payload: { name: 'Tabs', params: { screen: 'Profile' } },
  });
});

test.each(['nocturn://unknown', 'nocturn://', 'nocturn://ChangePassword', 'https://acme.test/security'])(
  'ignores %s',
  (url) => {
    expect(getLinkAction(url, FEATURES)).toBeUndefined();
  },
);

test('does not throw on malformed percent-encoding', () => {
  expect(() => getLinkAction('nocturn://invitation/%E0%A4%A', FEATURES)).not.toThrow();
});
