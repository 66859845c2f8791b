import { screen, waitFor } from '@testing-library/react-native';

import { buildIncident } from '../../../../test/buildIncident';
import { buildSavedView, IncidentBackend } from '../../../../test/IncidentBackend';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render';
import { incidentsRoutes } from '../../incidents/routes';
import { triageRoutes } from '../../triage/routes';
import { dashboardRoutes } from '../routes';

const features = [dashboardRoutes, incidentsRoutes, triageRoutes];

test('asks an operator without a source to contact an admin', async () => {
  const backend = new IncidentBackend();
  backend.sources = [];

  await renderApp({ features, handlers: backend.handlers, permissions: ['view', 'ack'] });

  expect(await screen.findByText(/^Ask your admin to connect a server/)).toBeVisible();
});

test('a counter follows a change of severity', async () => {
  const incident = buildIncident({ severity: 4 });
  const backend = new IncidentBackend([incident]);
  const { socketServer } = await renderApp({ features, handlers: backend.handlers });
  await screen.findByRole('button', { name: 'High: 1' });

  await socketServer.emit('incident.update', backend.updateIncident(incident.id, { severity: 5 }));

  expect(await screen.findByRole('button', { name: 'Disaster: 1' })).toBeVisible();
});

test('Review opens the unacknowledged list', async () => {
  await renderApp({ features, handlers: new IncidentBackend([buildIncident()]).handlers });

  await pressButton('Review');

  expect(await screen.findByRole('checkbox', { name: 'Unacknowledged' })).toBeChecked();
});

test('a list that was never opened is available offline', async () => {
  const backend = new IncidentBackend([buildIncident(), buildIncident({ name: 'Replication lag' })]);
  const { server, setOnline } = await renderApp({ features, handlers: backend.handlers });
  await waitFor(() => expect(server.getRequests('GET', '/incidents').length).toBeGreaterThanOrEqual(2));
  setOnline(false);

  await pressButton('Review');

  expect(await screen.findByText('Replication lag')).toBeVisible();
});

test.each([
  [/^High: /, { status: 'problem', severities: '4' }],
  [/^Databases, /, { status: 'problem', hostGroups: 'Databases' }],
])('%s opens the list that it counts', async (buttonName, expectedQuery) => {
  const backend = new IncidentBackend([buildIncident()]);
  backend.views = [buildSavedView({ name: 'Databases', filter: { hostGroups: ['Databases'] } })];
  const { server } = await renderApp({ features, handlers: backend.handlers });

  await pressButton(buttonName);

  await waitFor(() => {
    const queries = server
      .getRequests('GET', '/incidents')
      .map(({ url }) => Object.fromEntries(new URL(url).searchParams));
    expect(queries).toContainEqual({ ...expectedQuery, limit: '50' });
  });
});
