import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildCurrentUser } from '../../test/buildCurrentUser';
import { createTestEnvironment, type TestEnvironment } from '../../test/createTestEnvironment';
import { http } from '../../test/InMemoryServer';
import { pressButton } from '../../test/interactions';
import { renderApp, renderWithProviders } from '../../test/render';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { useCurrentUser } from '../features/auth/hooks/useCurrentUser';
import { profileRoutes } from '../features/profile/routes';

function UserName() {
  return (
    <>
      <ConnectionBanner />
      <Text>{useCurrentUser().displayName}</Text>
    </>
  );
}

function renameUser({ server }: TestEnvironment, displayName: string): void {
  server.addHandlers(http.get('/me', ({ response }) => response(200).json(buildCurrentUser({ displayName }))));
}

afterEach(() => jest.restoreAllMocks());

test('an offline launch shows the cached data and its time', async () => {
  const app = await renderWithProviders(<UserName />);
  await waitFor(() => expect([...app.services.storage.values.values()].join()).toContain('Ada Novak'));

  app.server.isReachable = false;
  app.restartApp();

  expect(await screen.findByText(/^Offline, as of .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Ada Novak')).toBeOnTheScreen();
});

test('data is refetched when the network returns', async () => {
  const app = await renderWithProviders(<UserName />);
  app.setOnline(false);
  await screen.findByText(/^Offline/);
  renameUser(app, 'Ada King');

  app.setOnline(true);

  expect(await screen.findByText('Ada King')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('data is refetched when the app returns to the foreground', async () => {
  const app = await renderWithProviders(<UserName />);
  await app.socketServer.waitForConnection();
  act(() => app.services.appState.emit('background'));
  renameUser(app, 'Ada King');

  act(() => app.services.appState.emit('active'));

  expect(await screen.findByText('Ada King')).toBeOnTheScreen();
});

test('a revocation notice is still shown after a restart', async () => {
  const app = await renderWithProviders(<UserName />);
  await app.socketServer.emit('session.revoked', { reason: 'revoked' });
  await screen.findByText('This device was signed out');

  app.restartApp();

  expect(await screen.findByText('This device was signed out')).toBeOnTheScreen();
});

test('a secure store read error keeps the session until the store is readable', async () => {
  const environment = await createTestEnvironment();
  jest.spyOn(environment.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await renderApp({ environment, features: [profileRoutes] });
  await screen.findByText('Couldn’t open your account');

  act(() => environment.services.appState.emit('active'));

  expect(await screen.findByText('Ada Novak')).toBeOnTheScreen();
});

test('a keychain session from an earlier installation is ignored', async () => {
  const environment = await createTestEnvironment();
  environment.services.storage.values.clear();

  await renderApp({ environment, features: [profileRoutes] });

  expect(await screen.findByText('Sign in to your company')).toBeOnTheScreen();
});

test('a render error is reported, and Restart recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = false;
  function FailingScreen() {
    const { displayName } = useCurrentUser();
    if (shouldThrow) throw new Error('Render failed');
    return <Text>{displayName}</Text>;
  }
  const app = await renderWithProviders(<FailingScreen />);
  shouldThrow = true;
  app.restartApp();
  await screen.findByText('Something went wrong');

  shouldThrow = false;
  await pressButton('Restart Nocturn');

  expect(await screen.findByText('Ada Novak')).toBeOnTheScreen();
  expect(app.services.crashReporter.reportError).toHaveBeenCalledWith(new Error('Render failed'));
});
