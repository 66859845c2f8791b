import { screen } from '@testing-library/react-native';

import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp, renderScreen } from '../../../test/render';
import type { Schemas } from '../../api';
import { authRoutes } from '../auth/routes';
import { profileRoutes } from './routes';

const features = [authRoutes, profileRoutes];

function createTokenHandlers() {
  let token: Schemas['PersonalToken'] = {
    serverId: 'oslo',
    serverName: 'Zabbix Oslo',
    status: 'not_linked',
    username: '',
    checkedAt: null,
  };
  return [
    http.get('/personal-tokens', ({ response }) => response(200).json({ items: [token], nextCursor: null })),
    http.put('/servers/{id}/personal-token', async ({ request, response }) => {
      if ((await request.json()).apiToken !== 'valid-token') {
        return response.untyped(createProblemResponse(400, 'invalid_request', 'Zabbix rejected this token.'));
      }
      token = { ...token, status: 'linked', username: 'a.novak' };
      return response(200).json(token);
    }),
  ];
}

test('hides the admin rows without their permissions', async () => {
  await renderApp({ features, permissions: ['view', 'ack'] });
  await screen.findByText('Security');

  expect(screen.queryByText(/^(Members|Integrations)$/)).toBeNull();
});

test('signs out on the server after a confirmation', async () => {
  const app = await renderApp({ features });

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByText('Sign in to your company');
  expect(app.server.getRequests('POST', '/auth/logout')).toHaveLength(1);
});

test('warns that a sign-out while offline does not stop alerts', async () => {
  const app = await renderApp({ features });
  await screen.findByText('Security');
  app.setOnline(false);

  await pressButton('Sign out');

  expect(await screen.findByText(/the server won’t know/)).toBeOnTheScreen();
});

test('links a token that was pasted with a newline, and shows it in Profile', async () => {
  await renderApp({ features, handlers: createTokenHandlers() });
  await pressButton(/Zabbix Oslo/);

  await fillField('API token', 'valid-token\n');
  await pressButton('Link token');
  await screen.findByText('Zabbix Oslo linked');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /a\.novak/ })).toBeOnTheScreen();
});

test('shows why a token was rejected', async () => {
  await renderScreen('PersonalToken', { serverId: 'oslo' }, { features, handlers: createTokenHandlers() });

  await fillField('API token', 'expired-token');
  await pressButton('Link token');

  expect(await screen.findByText('Zabbix rejected this token.')).toBeOnTheScreen();
});
