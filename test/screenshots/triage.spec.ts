import type { Page } from '@playwright/test';

import { ADMIN, expect, LEAD, openLink, openTab, OPERATOR, test } from '../e2e/support/fixtures';
import {
  buildIncidentFixtures,
  createMember,
  getIncidentRows,
  openIncident,
  openIncidents,
  scrollIncidentList,
  selectIncidents,
  submitAcknowledgment,
  type IncidentFixture,
} from '../e2e/support/incidents';
import type { TestServer } from '../e2e/support/server';
import { ZabbixSimulator } from '../e2e/support/zabbix';
import { captureScreen, failRequests, stallRequests } from './capture';

const DISK_INCIDENT = '/pgdata: Disk space is critically low (used > 90%)';
const INCIDENT_PATHS = /^\/(incidents|dashboard|views)/;

const INCIDENTS: IncidentFixture[] = (
  [
    [DISK_INCIDENT, 5, 'db-prod-01', 'Databases', 14],
    ['PostgreSQL: Replication lag is high', 4, 'db-prod-02', 'Databases', 9],
    ['Interface xe-0/0/1: Link down', 4, 'edge-rtr-02', 'Network edge', 31],
    ['Pod checkout-api is crash looping', 4, 'k8s-prod-eu', 'Kubernetes', 75],
    ['Linux: Load average is too high', 3, 'db-prod-01', 'Databases', 11],
    ['Linux: High memory utilization (> 90% for 5m)', 3, 'k8s-node-07', 'Kubernetes', 48],
    ['Nginx: High connections drop rate', 3, 'web-prod-03', 'Web frontends', 190],
    ['Cert: SSL certificate expires in 6 days', 2, 'web-prod-01', 'Web frontends', 420],
    ['PostgreSQL: Too many connections', 2, 'db-prod-02', 'Databases', 430],
    ['Backup job ran longer than usual', 1, 'backup-01', 'Storage', 800],
    ['System name has changed', 0, 'edge-rtr-01', 'Network edge', 1100],
  ] as const
).map(([name, severity, hostName, hostGroup, ageMinutes]) => ({
  name,
  severity,
  hostName,
  hostGroups: [hostGroup],
  ageSeconds: ageMinutes * 60,
  tags: { env: 'prod', service: 'orders' },
}));

async function seedIncidents(server: TestServer): Promise<string[]> {
  const { ids } = await openIncidents(server, INCIDENTS);
  const client = await server.createApiClient(LEAD);
  await client.POST('/incidents/ack', { body: { ids: [ids[3], ids[6]].map(String) } });
  await client.POST('/incidents/{id}/actions', {
    params: { path: { id: String(ids[0]) } },
    body: { action: 'message', message: 'WAL uploads stopped at 02:10.' },
  });
  await client.POST('/views', { body: { name: 'Databases', scope: 'company', filter: { hostGroups: ['Databases'] } } });
  await client.POST('/views', { body: { name: 'Payments', scope: 'company', filter: { tags: 'service=payments' } } });
  return ids;
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('dashboard and saved views', async ({ server, openPhone }) => {
  await seedIncidents(server);
  const page = await openPhone({ account: ADMIN });
  await captureWhenVisible(page, DISK_INCIDENT, 'dashboard');
  await page.getByRole('button', { name: 'New view from a filter' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-scrolled');
  await pressButton(page, 'Manage');
  await pressButton(page, 'New view');
  await pressButton(page, 'Save view');
  await captureWhenVisible(page, 'Give the view a name.', 'view-editor-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill('Everything on the platform');
  await page.getByRole('radio', { name: 'Team' }).click();
  await captureScreen(page, 'view-editor');
  await pressButton(page, 'Save view');
  await captureWhenVisible(page, 'Yours', 'views');
  await pressButton(page, /^Everything on the platform/);
  await pressButton(page, 'Delete');
  await captureWhenVisible(page, 'Delete this view?', 'view-delete');
});

test('list, filters and search', async ({ server, openPhone }) => {
  await seedIncidents(server);
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  await captureWhenVisible(page, 'Replication lag', 'incidents-list');
  await pressButton(page, 'View: All active');
  await captureWhenVisible(page, 'Payments', 'incidents-view-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Unacknowledged' }).click();
  for (const name of ['Disaster', 'High', 'Average']) await page.getByRole('checkbox', { name, exact: true }).click();
  await pressButton(page, /^Hosts/);
  await page.getByRole('checkbox', { name: 'db-prod-01' }).click();
  await captureScreen(page, 'incidents-host-picker');
  await pressButton(page, 'Done');
  await captureWhenVisible(page, 'Show 2 incidents', 'incidents-filters');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen(page, 'incidents-filters-custom-range');
  await pressButton(page, /^Show/);
  await pressButton(page, 'Search');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('searchbox').fill('kafka');
  await captureWhenVisible(page, 'No matching incidents', 'incidents-no-match');
});

test('bulk acknowledgment, offline and failures', async ({ server, openPhone }) => {
  const ids = await seedIncidents(server);
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  await selectIncidents(page, [DISK_INCIDENT, 'Replication lag', 'Load average']);
  await captureScreen(page, 'incidents-selection');
  await pressButton(page, 'Acknowledge 3');
  await page.getByRole('textbox', { name: 'Message' }).fill('WAL archive is stuck. Freeing space now.');
  await captureScreen(page, 'incidents-acknowledge');
  await page.context().setOffline(true);
  await submitAcknowledgment(page, 'WAL archive is stuck. Freeing space now.');
  await captureWhenVisible(page, /^Offline, as of/, 'incidents-offline');
  await getIncidentRows(page, DISK_INCIDENT).click();
  await captureWhenVisible(page, 'You acknowledged', 'incident-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'dashboard-offline');
  await server.control(`/incidents/${ids[1]}/resolve`, {});
  await page.context().setOffline(false);
  await pressButton(page, /didn’t go through/);
  await captureWhenVisible(page, 'Already resolved', 'incidents-failures');
});

test('incident detail', async ({ server, openPhone }) => {
  const ids = await seedIncidents(server);
  const page = await openPhone({ account: OPERATOR });
  await openIncident(page, DISK_INCIDENT);
  await captureWhenVisible(page, 'WAL uploads stopped', 'incident');
  await pressButton(page, 'Add message');
  await captureWhenVisible(page, 'Add to history', 'incident-message');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'incident-menu');
  await pressButton(page, 'Change severity');
  await page.getByRole('radio', { name: 'High' }).click();
  await captureScreen(page, 'incident-severity');
  await pressButton(page, 'Change to High');
  await pressButton(page, 'Acknowledge');
  await submitAcknowledgment(page, 'WAL archive is stuck. Freeing space now.');
  await captureWhenVisible(page, 'Acknowledged by you', 'incident-acknowledged');
  await server.control(`/incidents/${ids[0]}/resolve`, {});
  await captureWhenVisible(page, 'Problem resolved', 'incident-resolved');
  await openLink(page, `nocturn://incidents/${crypto.randomUUID()}`);
  await captureWhenVisible(page, 'No longer available', 'incident-unavailable');
});

test.describe('with Zabbix data', () => {
  test.use({ hasDemoData: true });

  test('dashboard, list and detail', async ({ server, openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await captureWhenVisible(page, '/pgdata', 'dashboard-zabbix');
    await openTab(page, 'Incidents');
    await captureWhenVisible(page, 'Replication lag', 'incidents-zabbix');
    await getIncidentRows(page, '/pgdata').first().click();
    await captureWhenVisible(page, 'Threshold', 'incident-zabbix');
    await page.getByText('Event ID').scrollIntoViewIfNeeded();
    await captureScreen(page, 'incident-zabbix-scrolled');
  });

  test('collection gap', async ({ server, openPhone }) => {
    await new ZabbixSimulator(server, 'oslo').stopConnector();
    await server.advanceClock(180);
    const page = await openPhone({ account: await createMember(server, ['view']) });
    await captureWhenVisible(page, /^Possible gap/, 'dashboard-gap');
    await openTab(page, 'Incidents');
    await captureWhenVisible(page, 'Replication lag', 'incidents-gap');
  });
});

test('storm', async ({ server, openPhone }) => {
  const longName = {
    name: 'Репликация отстаёт 数据库复制延迟 '.repeat(6),
    hostName: 'very-long-host-name.'.repeat(4),
    severity: 5,
    hostGroups: ['Production databases in the Frankfurt data centre'],
  };
  await openIncidents(server, [
    longName,
    ...buildIncidentFixtures(9999).map((fixture) => ({ ...fixture, hostGroups: ['Kubernetes'] })),
  ]);
  const page = await openPhone({ account: OPERATOR });
  await captureWhenVisible(page, 'of 10,000 active', 'dashboard-storm');
  await openTab(page, 'Incidents');
  await captureWhenVisible(page, '10,000 active ·', 'incidents-storm');
  await scrollIncidentList(page, 1500);
  await expect(getIncidentRows(page, 'Problem 22')).toBeInViewport();
  await openIncidents(server, INCIDENTS.slice(0, 3));
  await captureWhenVisible(page, '3 new', 'incidents-new');
  await selectIncidents(page, []);
  await pressButton(page, 'Acknowledge all matching');
  await captureWhenVisible(page, 'Acknowledge 10,000 incidents', 'incidents-acknowledge-all');
  let batchCount = 0;
  await page.route('**/incidents/ack', (route) => (++batchCount <= 12 ? route.continue() : undefined));
  await submitAcknowledgment(page, 'Rack power failure');
  await captureWhenVisible(page, 'Acknowledging 1,200 of', 'incidents-progress');
});

test('empty states', async ({ server, openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await captureWhenVisible(page, 'No server linked', 'dashboard-no-server');
  const { ids } = await openIncidents(server, INCIDENTS.slice(0, 1));
  await server.control(`/incidents/${ids[0]}/resolve`, {});
  const quietPage = await openPhone({ account: OPERATOR });
  await captureWhenVisible(quietPage, 'No active incidents', 'dashboard-empty');
  await openTab(quietPage, 'Incidents');
  await captureWhenVisible(quietPage, 'All quiet', 'incidents-empty');
  await openLink(quietPage, 'nocturn://views');
  await captureWhenVisible(quietPage, 'No saved views yet', 'views-empty');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`${state} states`, async ({ openPhone }) => {
    const page = await openPhone({
      account: OPERATOR,
      prepare: (newPage) => interceptRequests(newPage, INCIDENT_PATHS),
    });
    await captureWhenVisible(page, 'Dashboard', `dashboard-${state}`);
    await openTab(page, 'Incidents');
    await captureScreen(page, `incidents-${state}`);
    await openLink(page, `nocturn://incidents/${crypto.randomUUID()}`);
    await captureScreen(page, `incident-${state}`);
  });
}
