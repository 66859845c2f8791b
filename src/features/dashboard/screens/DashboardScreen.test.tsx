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

test.each([
  [/^Review/, { status: 'problem', acknowledged: 'false' }],
  [/^High: /, { status: 'problem', severities: '4' }],
  [/^Databases, /, { status: 'problem', hostGroups: 'Databases' }],
])('%s opens the list that it counts', async (buttonName, expectedQuery) => {
  const backend = new IncidentBackend([buildIncident()]);
  backend.views = [buildSavedView({ name: 'Databases', filter: { hostGroups: ['Databases'] } })];
  const { server } = await renderApp({ features, handlers: backend.handlers });

  await pressButton(buttonName);

  await waitFor(() => {
    const [request] = server.getRequests('GET', '/incidents');
    expect(Object.fromEntries(new URL(request!.url).searchParams)).toEqual({ ...expectedQuery, limit: '50' });
  });
});
