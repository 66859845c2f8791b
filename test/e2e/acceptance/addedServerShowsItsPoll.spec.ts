import { ADMIN, expect, test } from '../support/fixtures';
import { fillServerForm, openIntegrationEditor, openIntegrations } from '../support/integrations';
import { ZabbixSimulator } from '../support/zabbix';

test('a server added with valid credentials shows OK and its last poll', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server);
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await openIntegrationEditor(page, 'Zabbix server');

  await fillServerForm(page, zabbix);
  await page.getByRole('button', { name: 'Add server' }).click();

  await expect(page.getByText('OK', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^Direct · polled/).filter({ visible: true })).toBeVisible();
});
