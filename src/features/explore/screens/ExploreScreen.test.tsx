import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';

import {
  buildHost,
  buildItem,
  buildSearchPage,
  buildServer,
  buildTrigger,
  SERVER_ID,
} from '../../../../test/buildInventory';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { renderApp, type RenderOptions } from '../../../../test/render';
import type { Schemas } from '../../../api';
import { exploreRoutes } from '../routes';

const OSLO = buildServer({ id: '7c1d3f0e-2b7a-4f55-8a11-9e0d4c6b2a22', name: 'Zabbix Oslo' });

function serveSources(...items: Schemas['Source'][]) {
  return http.get('/sources', ({ response }) => response(200).json({ items, nextCursor: null }));
}

function renderExplore(handlers: RequestHandler[] = [], options: RenderOptions = {}) {
  const overview = {
    hostCount: 412,
    followedHosts: [buildHost({ name: 'pay-01' })],
    missingFollowedHostIds: [],
    recentHosts: [buildHost({ id: '102', name: 'web-01' })],
  };
  return renderApp({
    ...options,
    features: [exploreRoutes],
    handlers: [
      ...handlers,
      serveSources(buildServer(), OSLO),
      http.get('/servers/{id}/overview', ({ response }) => response(200).json(overview)),
      http.get('/servers/{id}/hosts', ({ response }) => response(200).json(buildSearchPage([]))),
      http.get('/servers/{id}/triggers', ({ response }) => response(200).json(buildSearchPage([]))),
      http.get('/servers/{id}/items', ({ response }) => response(200).json(buildSearchPage([]))),
    ],
  });
}

async function typeSearch(...texts: string[]): Promise<void> {
  const field = await screen.findByPlaceholderText('Search hosts, triggers and data');
  for (const text of texts) fireEvent.changeText(field, text);
}

test('lists followed and recent hosts before anything is typed', async () => {
  await renderExplore();

  expect(await screen.findByText('pay-01')).toBeOnTheScreen();
  expect(screen.getByText('web-01')).toBeOnTheScreen();
  expect(screen.getByText('412 hosts')).toBeOnTheScreen();
});

test('shows matching hosts, triggers and latest data', async () => {
  await renderExplore([
    http.get('/servers/{id}/hosts', ({ response }) =>
      response(200).json(buildSearchPage([buildHost({ problemCount: 3, highestSeverity: 5 })])),
    ),
    http.get('/servers/{id}/triggers', ({ response }) => response(200).json(buildSearchPage([buildTrigger()]))),
    http.get('/servers/{id}/items', ({ response }) =>
      response(200).json(buildSearchPage([buildItem()], { totalCount: 1000, isTruncated: true })),
    ),
  ]);

  await typeSearch('db');

  expect(await screen.findByText('3 problems')).toBeOnTheScreen();
  expect(await screen.findByText('Disk is full')).toBeOnTheScreen();
  expect(await screen.findByText('Latest data · 1,000+')).toBeOnTheScreen();
});

test('sends one search for a burst of typing', async () => {
  const { server } = await renderExplore();

  await typeSearch('d', 'db', ' db-0 ');
  await screen.findByText('No matches');

  const requests = server.getRequests('GET', `/servers/${SERVER_ID}/hosts`);
  expect(requests.map(({ url }) => new URL(url).searchParams.get('query'))).toEqual(['db-0']);
});

test('cancels a search that newer text replaces', async () => {
  const signals: AbortSignal[] = [];
  await renderExplore([
    http.get('/servers/{id}/hosts', ({ request }) => {
      signals.push(request.signal);
      return new Promise<never>((_, reject) =>
        request.signal.addEventListener('abort', () => reject(new Error('aborted'))),
      );
    }),
  ]);
  await typeSearch('db');
  await waitFor(() => expect(signals).toHaveLength(1));

  await typeSearch('web');

  await waitFor(() => expect(signals[0]?.aborted).toBe(true));
});

test('offers another server when one does not answer', async () => {
  await renderExplore([
    http.get('/servers/{id}/overview', ({ params, response }) =>
      params.id === SERVER_ID
        ? response.untyped(createProblemResponse(502, 'zabbix_unavailable', 'Zabbix Frankfurt can’t be reached.'))
        : response(200).json({ hostCount: 7, followedHosts: [], missingFollowedHostIds: [], recentHosts: [] }),
    ),
  ]);

  fireEvent.press(await screen.findByText('Choose another server'));
  fireEvent.press(await screen.findByRole('radio', { name: /Zabbix Oslo/ }));

  expect(await screen.findByText('7 hosts')).toBeOnTheScreen();
});

test('remembers the chosen server after a restart', async () => {
  const app = await renderExplore();
  fireEvent.press(await screen.findByRole('button', { name: 'Server: Zabbix Frankfurt' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Zabbix Oslo/ }));

  app.restartApp();

  expect(await screen.findByRole('button', { name: 'Server: Zabbix Oslo' })).toBeOnTheScreen();
});

test('tells an operator without a monitoring server to ask an admin', async () => {
  await renderExplore([serveSources(buildServer({ kind: 'webhook' }))], { permissions: ['view'] });

  expect(await screen.findByText('Ask your admin to connect a server')).toBeOnTheScreen();
});

test('does not show the previous results for text typed offline', async () => {
  const app = await renderExplore([
    http.get('/servers/{id}/hosts', ({ response }) => response(200).json(buildSearchPage([buildHost()]))),
  ]);
  await typeSearch('db');
  await screen.findByText('Hosts · 1');

  app.setOnline(false);
  await typeSearch('web');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Hosts · 1')).toBeNull();
});

test('unfollows the hosts that Zabbix no longer has', async () => {
  const missingIds = new Set(['7', '8']);
  await renderExplore([
    http.get('/servers/{id}/overview', ({ response }) =>
      response(200).json({ hostCount: 1, followedHosts: [], missingFollowedHostIds: [...missingIds], recentHosts: [] }),
    ),
    http.delete('/servers/{id}/hosts/{hostId}/follow', ({ params, response }) => {
      missingIds.delete(params.hostId);
      return response(204).empty();
    }),
  ]);
  await screen.findByText('2 hosts you follow are gone');

  fireEvent.press(screen.getByText('Unfollow'));

  await waitFor(() => expect(screen.queryByText(/you follow/)).not.toBeOnTheScreen());
});
