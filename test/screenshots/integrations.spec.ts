import type { Page } from '@playwright/test';

import { openScreen } from '../e2e/support/alerts';
import { ADMIN, expect, openLink, OPERATOR, test } from '../e2e/support/fixtures';
import { fillServerForm, openIntegrationEditor, openIntegrations } from '../e2e/support/integrations';
import { ZabbixSimulator } from '../e2e/support/zabbix';
import { captureScreen, failRequests, stallRequests } from './capture';

const SILENCE_SECONDS = 240;

function followServerClock(page: Page): Promise<void> {
  return page.clock.setSystemTime(Date.now() + SILENCE_SECONDS * 1000);
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test.beforeEach(async ({ server }) => {
    await new ZabbixSimulator(server, 'oslo').stopConnector();
    await server.advanceClock(SILENCE_SECONDS);
    // The gap notice goes out before a phone is open, so that it covers no screen.
    await expect.poll(async () => JSON.stringify(await server.control(`/mail?to=${ADMIN.email}`))).toContain('gap');
  });

  test('servers and webhooks', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN, prepare: followServerClock });
    const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
    await openIntegrations(page);
    await page.getByText('Silent', { exact: true }).waitFor();
    await captureScreen(page, 'integrations');

    await page.getByRole('button', { name: 'Zabbix Frankfurt' }).click();
    await page.getByRole('button', { name: 'Test connection' }).click();
    await page.getByText('Connected to Zabbix').waitFor();
    await captureScreen(page, 'integrations-server');
    await goBack();

    await page.getByRole('button', { name: /^Zabbix Oslo/ }).click();
    await page.getByRole('button', { name: 'Replace the connector' }).waitFor();
    await captureScreen(page, 'integrations-server-connector');
    await page.getByRole('button', { name: 'Replace the connector' }).click();
    await page.getByText('Copy this now').waitFor();
    await captureScreen(page, 'integrations-enrolment');
    await page.getByRole('button', { name: 'Done' }).click();
    await goBack();

    await page.getByRole('button', { name: 'Alertmanager' }).click();
    await page.getByRole('button', { name: 'Rotate secret' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Rotate' }).click();
    await page.getByText('Copy this now').waitFor();
    await captureScreen(page, 'integrations-webhook-secret');
    await page.getByRole('button', { name: 'Done' }).click();
    await captureScreen(page, 'integrations-webhook');
    await page.getByRole('button', { name: 'Remove webhook' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'integrations-webhook-requests');
    await goBack();

    await page.context().setOffline(true);
    await page.getByText('Offline, as of').filter({ visible: true }).waitFor();
    await captureScreen(page, 'integrations-offline');
  });

  test('connection status', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR, prepare: followServerClock });
    await page.getByTestId('tab-bar').waitFor();
    await openLink(page, 'nocturn://connection-status');
    await page.getByText('Silent', { exact: true }).waitFor();
    await captureScreen(page, 'connections');
  });
});

test('empty state and editors', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server);
  const page = await openPhone({ account: ADMIN });
  await openIntegrations(page);
  await page.getByText('Nothing is connected yet').waitFor();
  await captureScreen(page, 'integrations-empty');

  await openIntegrationEditor(page, 'Webhook');
  await captureScreen(page, 'integrations-webhook-editor');
  await page.getByRole('button', { name: 'Close' }).click();

  await openIntegrationEditor(page, 'Zabbix server');
  await fillServerForm(page, { url: zabbix.url, apiToken: 'f'.repeat(64) });
  await page.getByRole('button', { name: 'Add server' }).click();
  await page.getByText(/rejected/i).waitFor();
  await captureScreen(page, 'integrations-server-editor');
});

test('connection status without a source', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openScreen(page, 'connection-status');
  await page.getByText('No servers linked').filter({ visible: true }).waitFor();
  await captureScreen(page, 'connections-empty');
});

for (const [state, interceptRequests] of Object.entries({ loading: stallRequests, error: failRequests })) {
  test(`${state} states`, async ({ server, openPhone }) => {
    const page = await openPhone({ account: ADMIN, prepare: (phone) => interceptRequests(phone, /^\/sources/) });
    await openIntegrations(page);
    await captureScreen(page, `integrations-${state}`);
    await openScreen(page, 'connection-status');
    await captureScreen(page, `connections-${state}`);

    await ZabbixSimulator.start(server, { mode: 'direct' });
    const detailPage = await openPhone({
      account: ADMIN,
      prepare: (phone) => interceptRequests(phone, /^\/servers\//),
    });
    await openIntegrations(detailPage);
    await detailPage.getByRole('button', { name: 'Zabbix Frankfurt' }).click();
    await captureScreen(detailPage, `integrations-server-${state}`);
  });
}
