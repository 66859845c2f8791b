import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import type { RequestHandler } from 'msw';

import { buildIncident } from '../../../../test/buildIncident';
import { buildItem, buildSeries, buildTrigger, SERVER_ID } from '../../../../test/buildInventory';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { renderWithProviders } from '../../../../test/render';
import type { Schemas } from '../../../api';
import { FlappingBadge } from './FlappingBadge';
import { IncidentContextSections } from './IncidentContextSections';
import { IncidentFollowersCard } from './IncidentFollowersCard';
import { IncidentMetricCard } from './IncidentMetricCard';

const incident = buildIncident({ serverId: SERVER_ID, hostId: '101', triggerId: '201' });

function serveContext(overrides: Partial<Schemas['IncidentContext']>) {
  const context = {
    relatedIncidents: [],
    earlierOccurrences: [],
    earlierOccurrenceCount: 0,
    isFlapping: false,
    ...overrides,
  };
  return http.get('/incidents/{id}/context', ({ response }) => response(200).json(context));
}

function renderContext(...handlers: RequestHandler[]) {
  return renderWithProviders(
    <>
      <FlappingBadge incident={incident} />
      <IncidentMetricCard incident={incident} />
      <IncidentFollowersCard incident={incident} />
      <IncidentContextSections incident={incident} />
    </>,
    { handlers },
  );
}

test('shows the metric of the trigger and its value before the onset', async () => {
  await renderContext(
    http.get('/servers/{id}/triggers/{triggerId}', ({ response }) => response(200).json(buildTrigger())),
    http.get('/servers/{id}/items/{itemId}', ({ response }) => response(200).json(buildItem())),
    http.get('/servers/{id}/items/{itemId}/series', ({ response }) => response(200).json(buildSeries([72, 96.4]))),
  );

  expect(await screen.findByText('96.4%')).toBeOnTheScreen();
  expect(await screen.findByText(/^From 72% at/)).toBeOnTheScreen();
});

test('gives the age of the latest value, which can be old while the incident is open', async () => {
  const item = buildItem({ lastValueAt: subMinutes(Date.now(), 190).toISOString() });
  await renderContext(
    http.get('/servers/{id}/triggers/{triggerId}', ({ response }) => response(200).json(buildTrigger())),
    http.get('/servers/{id}/items/{itemId}', ({ response }) => response(200).json(item)),
  );

  expect(await screen.findByText('3 h ago')).toBeOnTheScreen();
});

test('keeps the related incidents while Zabbix is unreachable', async () => {
  const problem = createProblemResponse(502, 'zabbix_unavailable', 'Zabbix Oslo can’t be reached.');
  await renderContext(
    http.get('/servers/{id}/triggers/{triggerId}', ({ response }) => response.untyped(problem)),
    serveContext({ relatedIncidents: [buildIncident({ name: 'Replication lag' })] }),
  );

  expect(await screen.findByText('Zabbix Oslo can’t be reached.')).toBeOnTheScreen();
  expect(await screen.findByText('Replication lag')).toBeOnTheScreen();
});

test('shows the duration and the notes of an earlier occurrence', async () => {
  const notes = [{ authorName: 'Priya Nair', message: 'Freed the WAL archive.' }];
  const occurrence = {
    incidentId: incident.id,
    startedAt: '2026-03-01T03:00:00Z',
    resolvedAt: '2026-03-01T03:25:00Z',
    notes,
  };
  await renderContext(serveContext({ earlierOccurrences: [occurrence], earlierOccurrenceCount: 1 }));

  expect(await screen.findByText('Lasted 25 min')).toBeOnTheScreen();
  expect(screen.getByText('Priya Nair: Freed the WAL archive.')).toBeOnTheScreen();
});

test('marks a flapping trigger', async () => {
  await renderContext(serveContext({ isFlapping: true }));

  expect(await screen.findByText('Flapping')).toBeOnTheScreen();
});

test('names the followers of the host', async () => {
  const items = ['Maya Okafor', 'Priya Nair'].map((displayName) => ({ userId: displayName, displayName }));
  await renderContext(
    http.get('/servers/{id}/hosts/{hostId}/followers', ({ response }) =>
      response(200).json({ items, nextCursor: null, isFollowing: true }),
    ),
  );

  expect(await screen.findByText('2 follow this host')).toBeOnTheScreen();
  expect(screen.getByText('You, Priya')).toBeOnTheScreen();
});
