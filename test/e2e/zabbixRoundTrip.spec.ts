import { expect, openTab, OPERATOR, test } from './support/fixtures';
import { getHistoryItems, getIncidentRows, openIncident, submitAcknowledgment } from './support/incidents';
import { ZabbixSimulator } from './support/zabbix';

const DISK_FULL = { host: 'db-01', name: 'Disk is full', severity: 4 };

test('a problem appears without a refresh, and its recovery shows Resolved', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'direct' });
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');

  const { eventId } = await zabbix.raise(DISK_FULL);
  await getIncidentRows(page, DISK_FULL.name).click();
  await zabbix.resolve(eventId);

  await expect(getHistoryItems(page).first()).toContainText(/resolved/i);
});

test('an acknowledgment reaches Zabbix through the connector once', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'connector' });
  const { eventId } = await zabbix.raise(DISK_FULL);
  const page = await openPhone({ account: OPERATOR });
  await openIncident(page, DISK_FULL.name);

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await submitAcknowledgment(page, 'Freeing space');

  await expect
    .poll(() => zabbix.getProblem(eventId))
    .toMatchObject({ isAcknowledged: true, messages: [expect.stringContaining('Freeing space')] });
});

test('an acknowledgment made in Zabbix appears once with its author', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'direct' });
  const { eventId } = await zabbix.raise(DISK_FULL);
  const page = await openPhone({ account: OPERATOR });
  await openIncident(page, DISK_FULL.name);

  await zabbix.acknowledge(eventId, 'Seen at the desk');

  await expect(getHistoryItems(page).filter({ hasText: 'Seen at the desk' })).toHaveText([/^Zabbix Administrator/]);
});

test('a personal token linked in the profile shows its Zabbix user', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'direct' });
  const { apiToken } = await zabbix.addUser('t.reyes');
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Zabbix Frankfurt' }).click();

  await page.getByLabel('API token', { exact: true }).fill(apiToken);
  await page.getByRole('button', { name: 'Link token' }).click();

  await expect(page.getByText('t.reyes', { exact: true }).filter({ visible: true })).toBeVisible();
});
