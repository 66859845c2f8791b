import { expect, OPERATOR, test } from '../support/fixtures';
import { ZabbixSimulator } from '../support/zabbix';

test('a connector without a heartbeat for 3 minutes raises the collection warning', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'connector', name: 'Zabbix Oslo' });
  const page = await openPhone({ account: OPERATOR });
  await page.getByTestId('tab-bar').waitFor();

  await zabbix.stopConnector();
  await server.advanceClock(180);

  await page.getByRole('button', { name: /Possible gap in data from Zabbix Oslo.*silent since/ }).click();
  await expect(page.getByText('Silent', { exact: true })).toBeVisible();
});
