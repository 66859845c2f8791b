import { fireEvent, screen } from '@testing-library/react-native';

import { http } from '../../../test/InMemoryServer';
import { renderApp } from '../../../test/render';
import { profileRoutes } from '../profile/routes';

test('signs in', async () => {
  const app = await renderApp({
    isSignedIn: false,
    features: [profileRoutes],
    handlers: [http.post('/auth/login', ({ response }) => response(200).json({ accessToken: 'a', refreshToken: 'r' }))],
  });
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), 'ada@acme.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('button', { name: 'Sign out' });
  await app.socketServer.emit('session.revoked', { reason: 'revoked' });
  await screen.findByText('This device was signed out');
});
