import { ADMIN, expect, openTab, test } from './support/fixtures';
import { copyValue, fillServerForm, openIntegrationEditor, openIntegrations } from './support/integrations';
import { ZabbixSimulator } from './support/zabbix';

test('the connection test names a rejected token', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server);
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await openIntegrationEditor(page, 'Zabbix server');

  await fillServerForm(page, { url: zabbix.url, apiToken: 'f'.repeat(64) });
  await page.getByRole('button', { name: 'Test', exact: true }).click();

  await expect(page.getByText(/rejected/i)).toBeVisible();
});

test('a renamed server shows its new name', async ({ server, openPhone }) => {
  await ZabbixSimulator.start(server, { mode: 'direct' });
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await page.getByRole('button', { name: 'Zabbix Frankfurt' }).click();
  await page.getByRole('button', { name: 'Edit server' }).click();

  await page.getByLabel('Name', { exact: true }).fill('Zabbix Main');
  await page.getByRole('button', { name: 'Save server' }).click();

  await expect(page.getByText('Zabbix Main').filter({ visible: true })).toBeVisible();
});

test('a removed server leaves the list', async ({ server, openPhone }) => {
  await ZabbixSimulator.start(server, { mode: 'direct' });
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await page.getByRole('button', { name: 'Zabbix Frankfurt' }).click();

  await page.getByRole('button', { name: 'Remove server' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Nothing is connected yet')).toBeVisible();
});

test('a connector enrols with the token from the app', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server);
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await openIntegrationEditor(page, 'Zabbix server');
  await page.getByLabel('Name', { exact: true }).fill('Zabbix Oslo');
  await page.getByRole('radio', { name: 'Connector' }).click();
  await page.getByRole('button', { name: 'Add server' }).click();
  await page.getByRole('button', { name: 'Set up the connector' }).click();

  await zabbix.startConnector(await copyValue(page, 'Enrolment token'));
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText(/^Connector · polled/).filter({ visible: true })).toBeVisible();
});

test('the address and secret of a new webhook open an incident', async ({ openPhone, request }) => {
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await openIntegrationEditor(page, 'Webhook');
  await page.getByLabel('Name', { exact: true }).fill('Prometheus');
  await page.getByRole('button', { name: 'Add webhook' }).click();

  await request.post(await copyValue(page, 'Address'), {
    headers: { Authorization: `Bearer ${await copyValue(page, 'Secret')}` },
    data: { alerts: [{ status: 'firing', labels: { alertname: 'QueueBacklog' } }] },
  });
  await page.reload();

  await openTab(page, 'Incidents');
  await expect(page.getByRole('button', { name: 'QueueBacklog' })).toBeVisible();
});
