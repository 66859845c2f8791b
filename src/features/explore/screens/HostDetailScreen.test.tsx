import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';

import { buildIncident } from '../../../../test/buildIncident';
import {
  buildHost,
  buildItem,
  buildSearchPage,
  buildServer,
  buildTrigger,
  SERVER_ID,
} from '../../../../test/buildInventory';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { renderScreen } from '../../../../test/render';
import { exploreRoutes } from '../routes';
import type { Item } from '../types';

function serveItems(...items: Item[]) {
  return http.get('/servers/{id}/hosts/{hostId}/items', ({ query, response }) =>
    response(200).json(buildSearchPage(items.filter(({ name }) => name.includes(query.get('query') ?? '')))),
  );
}

function renderHost(...handlers: RequestHandler[]) {
  return renderScreen(
    'HostDetail',
    { serverId: SERVER_ID, hostId: '101' },
    {
      features: [exploreRoutes],
      handlers: [
        ...handlers,
        http.get('/servers/{id}/hosts/{hostId}', ({ response }) => response(200).json(buildHost())),
        http.get('/servers/{id}/hosts/{hostId}/triggers', ({ response }) =>
          response(200).json(buildSearchPage([buildTrigger()])),
        ),
        http.get('/servers/{id}/hosts/{hostId}/followers', ({ response }) =>
          response(200).json({ items: [], nextCursor: null, isFollowing: false }),
        ),
        serveItems(),
      ],
    },
  );
}

test('opens on the problems of a host that has some', async () => {
  await renderHost(
    http.get('/servers/{id}/hosts/{hostId}', ({ response }) =>
      response(200).json(buildHost({ problemCount: 1, highestSeverity: 4 })),
    ),
    http.get('/incidents', ({ query, response }) => {
      const isHostFilter = query.get('hosts') === `${SERVER_ID}:101`;
      return response(200).json({
        items: isHostFilter ? [buildIncident({ name: 'Replication lag' })] : [],
        nextCursor: null,
      });
    }),
  );

  expect(await screen.findByText('Replication lag')).toBeOnTheScreen();
});

test('lists the problems of a host while Zabbix is unreachable', async () => {
  await renderHost(
    http.get('/servers/{id}/hosts/{hostId}', ({ response }) =>
      response.untyped(createProblemResponse(502, 'zabbix_unavailable', 'Zabbix Frankfurt can’t be reached.')),
    ),
    http.get('/incidents', ({ response }) =>
      response(200).json({ items: [buildIncident({ name: 'Replication lag' })], nextCursor: null }),
    ),
  );

  expect(await screen.findByText('Zabbix Frankfurt can’t be reached.')).toBeOnTheScreen();
  expect(await screen.findByText('Replication lag')).toBeOnTheScreen();
});

test('does not call a host free of problems during a collection gap', async () => {
  const items = [buildServer({ gap: { since: '2026-03-09T03:00:00Z' } })];
  await renderHost(
    http.get('/sources', ({ response }) => response(200).json({ items, nextCursor: null })),
    http.get('/incidents', ({ response }) => response(200).json({ items: [], nextCursor: null })),
  );

  fireEvent.press(await screen.findByText(/^Problems/));

  expect(await screen.findByText('No known problems')).toBeOnTheScreen();
});

test('formats the latest value with its unit', async () => {
  await renderHost(serveItems(buildItem({ lastValue: '6442450944', units: 'B' })));

  expect(await screen.findByText('6 GB')).toBeOnTheScreen();
});

test('shows a missing value as no data, not as zero', async () => {
  await renderHost(serveItems(buildItem({ lastValue: null, lastValueAt: null })));

  expect(await screen.findByText('No data')).toBeOnTheScreen();
  expect(screen.queryByText('0%')).toBeNull();
});

test('hides the old value of an unsupported item', async () => {
  await renderHost(serveItems(buildItem({ error: 'Permission denied' })));

  expect(await screen.findByText('Unsupported')).toBeOnTheScreen();
  expect(screen.queryByText('96.4%')).toBeNull();
});

test('searches the items on the server', async () => {
  await renderHost(serveItems(buildItem(), buildItem({ id: '302', name: 'Load average' })));
  await screen.findByText('Space utilization');

  fireEvent.changeText(screen.getByPlaceholderText('Search items'), 'Load');

  await waitFor(() => expect(screen.queryByText('Space utilization')).not.toBeOnTheScreen());
  expect(screen.getByText('Load average')).toBeOnTheScreen();
});

test('loads the next page of items, and shows an item that is on both pages once', async () => {
  const firstPage = buildSearchPage([buildItem()], { nextCursor: 'page-2' });
  const secondPage = buildSearchPage([buildItem(), buildItem({ id: '302', name: 'Load average' })]);
  await renderHost(
    http.get('/servers/{id}/hosts/{hostId}/items', ({ query, response }) =>
      response(200).json(query.has('cursor') ? secondPage : firstPage),
    ),
  );

  expect(await screen.findByText('Load average')).toBeOnTheScreen();
  expect(screen.getAllByText('Space utilization')).toHaveLength(1);
});

test('shows the expression of a pressed trigger', async () => {
  await renderHost();

  fireEvent.press(await screen.findByText('Triggers · 1'));
  fireEvent.press(await screen.findByText('Disk is full'));

  expect(await screen.findByText('last(/db-01/disk)>90')).toBeOnTheScreen();
});

test('counts the user among the followers after Follow', async () => {
  const { server, user } = await renderHost(
    http.put('/servers/{id}/hosts/{hostId}/follow', ({ response }) => response(204).empty()),
  );
  await screen.findByText('0 followers');
  const followers = {
    items: [{ userId: user.id, displayName: user.displayName }],
    nextCursor: null,
    isFollowing: true,
  };
  server.addHandlers(
    http.get('/servers/{id}/hosts/{hostId}/followers', ({ response }) => response(200).json(followers)),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Follow' }));

  expect(await screen.findByText('1 follower')).toBeOnTheScreen();
});

test('reports a failed Follow', async () => {
  await renderHost();

  fireEvent.press(await screen.findByRole('button', { name: 'Follow' }));

  expect(await screen.findByText('Couldn’t follow this host')).toBeOnTheScreen();
});

test('says that a deleted host is no longer available', async () => {
  await renderHost(
    http.get('/servers/{id}/hosts/{hostId}', ({ response }) =>
      response.untyped(createProblemResponse(404, 'not_found', 'Gone.')),
    ),
  );

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
