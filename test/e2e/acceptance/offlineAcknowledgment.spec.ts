import type { Page } from '@playwright/test';

import { expect, openTab, OPERATOR, test } from '../support/fixtures';
import {
  getHistoryItems,
  getIncidentRows,
  openIncident,
  openIncidents,
  submitAcknowledgment,
} from '../support/incidents';

/** Unlike `setOffline`, this still lets the preview's own files load, so the app can restart. */
function blockApiRequests(page: Page) {
  return page.route('**/*', (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.continue()));
}

async function waitForCachedList(page: Page): Promise<void> {
  const activeListKey = JSON.stringify(['get', '/incidents', { status: 'problem' }]);
  await page.waitForFunction((key) => Object.values(localStorage).join().includes(key), activeListKey);
}

test('an offline acknowledgment survives a restart and is applied once', async ({ server, openPhone }) => {
  await openIncidents(server, [{ name: 'Disk full' }]);
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');
  await waitForCachedList(page);
  await blockApiRequests(page);
  await openIncident(page, 'Disk full');
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await submitAcknowledgment(page, 'From the tunnel');

  await page.reload();
  await openTab(page, 'Incidents');
  await expect(getIncidentRows(page, 'Disk full')).toContainText('Pending');
  await expect(page.getByText(/^Offline, as of \d\d:\d\d/).last()).toBeVisible();
  await page.unrouteAll();

  await expect(getIncidentRows(page, 'Disk full')).toContainText('ACK');
  await getIncidentRows(page, 'Disk full').click();
  await expect(getHistoryItems(page)).toHaveText([/^You acknowledged.*From the tunnel$/, /Problem started/]);
});
