import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen, renderWithProviders } from '../../../test/render';
import type { Schemas } from '../../api';
import { GapBanner } from './components/GapBanner';
import { integrationsRoutes } from './routes';

const features = [integrationsRoutes];

const HEALTHY_SERVER: Schemas['Source'] = {
  id: 'frankfurt',
  kind: 'monitor',
  name: 'Zabbix Frankfurt',
  mode: 'direct',
  linkStatus: 'ok',
  lastPollAt: new Date().toISOString(),
  lastEventAt: null,
};

const SILENT_SERVER: Schemas['Source'] = {
  ...HEALTHY_SERVER,
  id: 'oslo',
  name: 'Zabbix Oslo',
  linkStatus: 'down',
  linkIssue: { code: 'unreachable', summary: 'Unreachable', detail: 'Check the firewall.' },
  gap: { since: new Date().toISOString() },
};

function serveSources(...items: Schemas['Source'][]) {
  return http.get('/sources', ({ response }) => response(200).json({ items, nextCursor: null }));
}

describe('gap banner', () => {
  test('counts further sources with a gap', async () => {
    const handlers = [serveSources(SILENT_SERVER, HEALTHY_SERVER, { ...SILENT_SERVER, id: 'lab' })];

    await renderWithProviders(<GapBanner />, { handlers });

    expect(await screen.findByText(/1 more warning/)).toBeOnTheScreen();
  });

  test('appears on source.update', async () => {
    const app = await renderWithProviders(<GapBanner />, { features, handlers: [serveSources(HEALTHY_SERVER)] });
    app.server.addHandlers(serveSources(SILENT_SERVER));

    await app.socketServer.emit('source.update', { sourceId: 'oslo' });

    expect(await screen.findByText('Possible gap in data from Zabbix Oslo')).toBeOnTheScreen();
  });
});

describe('connection status', () => {
  test('explains the issue of a source', async () => {
    await renderScreen('ConnectionStatus', undefined, { features, handlers: [serveSources(SILENT_SERVER)] });

    expect(await screen.findByText(/Check the firewall\. Incidents since .+ may be missing\./)).toBeOnTheScreen();
  });

  test('does not claim health while offline', async () => {
    const app = await renderScreen('ConnectionStatus', undefined, {
      features,
      handlers: [serveSources(HEALTHY_SERVER)],
    });
    await screen.findByText('Every source is collecting');

    app.setOnline(false);

    await screen.findByText(/Offline, as of/);
    expect(screen.queryByText('Every source is collecting')).toBeNull();
  });

  test('refers a member to the admin when no server is linked', async () => {
    await renderScreen('ConnectionStatus', undefined, { features, handlers: [serveSources()], permissions: [] });

    expect(await screen.findByText('Ask your admin to connect a server')).toBeOnTheScreen();
  });
});

describe('server editor', () => {
  test('shows the cause of a refused connection', async () => {
    const handlers = [
      http.post('/servers', ({ response }) =>
        response.untyped(createProblemResponse(400, 'invalid_request', 'Zabbix rejected the token.', 'apiToken')),
      ),
    ];
    await renderScreen('ServerEditor', undefined, { features, handlers });

    await fillField('Name', 'Lab');
    await pressButton('Add server');

    expect(await screen.findByText('Zabbix rejected the token.')).toBeOnTheScreen();
  });

  test('refuses a poll interval below 5 seconds', async () => {
    await renderScreen('ServerEditor', undefined, { features });

    await fillField('Seconds between polls', '4');
    await pressButton('Add server');

    expect(await screen.findByText('Enter a whole number from 5 to 3600.')).toBeOnTheScreen();
  });

  test('asks for no token in connector mode', async () => {
    await renderScreen('ServerEditor', undefined, { features });

    await pressControl('radio', 'Connector');

    expect(screen.queryByLabelText('API token')).toBeNull();
  });

  test('does not send a typed token in connector mode', async () => {
    const app = await renderScreen('ServerEditor', undefined, { features });
    await fillField('Name', 'Lab');
    await fillField('API token', 'typed-token');

    await pressControl('radio', 'Connector');
    await pressButton('Add server');

    await waitFor(async () =>
      expect(await app.server.getRequestBodies('POST', '/servers')).toEqual([
        { name: 'Lab', mode: 'connector', pollIntervalSeconds: 60 },
      ]),
    );
  });

  test('withdraws a test result when the address changes', async () => {
    const result = { zabbixVersion: '7.0.12', hostCount: 1 };
    const handlers = [http.post('/connection-tests', ({ response }) => response(200).json(result))];
    await renderScreen('ServerEditor', undefined, { features, handlers });
    await pressButton('Test');
    await screen.findByText('Connected to Zabbix 7.0.12');

    await fillField('Zabbix address', 'https://other.test');

    await waitFor(() => expect(screen.queryByText(/Connected to Zabbix/)).not.toBeOnTheScreen());
  });

  test('closes to a notice when the permission is withdrawn', async () => {
    const app = await renderScreen('ServerEditor', undefined, { features });
    await screen.findByLabelText('Name');
    app.server.addHandlers(http.get('/me', ({ response }) => response(200).json({ ...app.user, permissions: [] })));

    await app.socketServer.emit('access.changed', undefined);

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });
});

describe('webhook editor', () => {
  const created = { id: 'hook', url: 'https://nocturn.example/webhooks/hook', secret: 'new-secret' };
  const handlers = [http.post('/webhook-sources', ({ response }) => response(201).json(created))];

  async function addWebhook(silentMinutes: string) {
    await fillField('Name', 'Prometheus');
    await fillField('Warn after this many silent minutes', silentMinutes);
    await pressButton('Add webhook');
    return screen.findByText('Set up Alertmanager');
  }

  test('shows a configuration that contains the new secret', async () => {
    await renderScreen('WebhookEditor', undefined, { features, handlers });

    await addWebhook('');

    expect(screen.getByText(/credentials: "new-secret"/)).toBeOnTheScreen();
  });

  test('asks before closing the secret', async () => {
    await renderScreen('WebhookEditor', undefined, { features, handlers });
    await addWebhook('');

    fireEvent(screen.getByLabelText('Set up Alertmanager'), 'accessibilityEscape');

    expect(await screen.findByText('Have you copied it?')).toBeOnTheScreen();
  });

  test('sends the expected interval in seconds', async () => {
    const app = await renderScreen('WebhookEditor', undefined, { features, handlers });

    await addWebhook('15');

    expect(await app.server.getRequestBodies('POST', '/webhook-sources')).toMatchObject([
      { expectedIntervalSeconds: 900 },
    ]);
  });
});
