import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import type { Schemas } from '../../src/api';
import { openScreen } from '../e2e/support/alerts';
import { enterCustomRange, getChart, openDiskIncident, openItemChart, searchExplore } from '../e2e/support/explore';
import { expect, openLink, openTab, OPERATOR, test } from '../e2e/support/fixtures';
import { ZabbixSimulator } from '../e2e/support/zabbix';
import { captureScreen, failRequests, stallRequests } from './capture';

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('explore without a server', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Explore');
  await captureWithText(page, 'explore-no-server', 'Ask your admin to connect a server');
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('explore', async ({ server, openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openTab(page, 'Explore');
    await captureWithText(page, 'explore-overview', 'Recent');
    await searchExplore(page, 'db-');
    await captureWithText(page, 'explore-search', /^Latest data · /);
    await page.getByRole('button', { name: 'See all latest data' }).click();
    await captureWithText(page, 'explore-items', 'Active connections');
    await page.getByRole('tab', { name: 'All' }).click();
    await searchExplore(page, 'mainframe');
    await captureWithText(page, 'explore-no-match', 'No matches');
    await searchExplore(page, '');
    await page.getByRole('button', { name: /^Server:/ }).click();
    await captureWithText(page, 'explore-servers', 'Zabbix Oslo');
    await new ZabbixSimulator(server, 'oslo').setFault('unreachable');
    await page.getByRole('radio', { name: 'Zabbix Oslo' }).click();
    await captureWithText(page, 'explore-error', 'Choose another server');
    await new ZabbixSimulator(server, 'oslo').setFault('');
    await page.getByRole('button', { name: 'Try again' }).click();
    await captureWithText(page, 'explore-empty', 'Look up anything');
    await stallRequests(page, /\/hosts$/);
    await page.getByRole('button', { name: 'Browse hosts' }).click();
    await captureScreen(page, 'explore-loading');
    await page.getByRole('tab', { name: 'Triggers' }).click();
    await expect(page.getByText('Problem', { exact: true }).first()).toBeVisible();
    await page.context().setOffline(true);
    await captureWithText(page, 'explore-offline', /^Offline, as of/);
  });

  test('host', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openTab(page, 'Explore');
    await page.getByRole('button', { name: /^db-prod-01/ }).click();
    await captureWithText(page, 'host-problems', /^Items · /);
    await page.getByRole('tab', { name: /^Items/ }).click();
    await captureWithText(page, 'host-items', 'Active connections');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('pg');
    await expect(page.getByText('CPU utilization').filter({ visible: true })).toBeHidden();
    await captureWithText(page, 'host-items-search', 'Unsupported');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('mainframe');
    await captureWithText(page, 'host-items-no-match', 'No items match');
    await page.getByRole('tab', { name: /^Triggers ·/ }).click();
    await captureWithText(page, 'host-triggers', 'Problem');
    await page.getByRole('button', { name: /^\/pgdata/ }).click();
    await captureWithText(page, 'host-trigger-sheet', 'Open chart');
    await closeSheet(page);
    await page.getByText('5 followers').click();
    await captureWithText(page, 'host-followers', 'Unfollow');
    await closeSheet(page);
    await page.context().setOffline(true);
    await captureWithText(page, 'host-offline', /^Offline, as of/);
  });

  test('host states', async ({ server, openPhone }) => {
    const api = await server.createApiClient(OPERATOR);
    const serverId = (await api.GET('/sources')).data?.items.find(({ name }) => name === 'Zabbix Frankfurt')?.id;
    const page = await openPhone({ account: OPERATOR });
    await openLink(page, `nocturn://servers/${serverId}/hosts/1`);
    await captureWithText(page, 'host-deleted', 'No longer available');
    await failRequests(page, /\/hosts\/2$/);
    await openLink(page, `nocturn://servers/${serverId}/hosts/2`);
    await captureWithText(page, 'host-error', 'Couldn’t load this host');
    await stallRequests(page, /\/hosts\/3$/);
    await openLink(page, `nocturn://servers/${serverId}/hosts/3`);
    await captureScreen(page, 'host-loading');
  });

  test('host while Zabbix is unreachable', async ({ server, openPhone }) => {
    const zabbix = await ZabbixSimulator.start(server, { mode: 'direct', name: 'Zabbix Bergen' });
    const { hostId } = await zabbix.raise({ host: 'db-01', name: 'Replication lag is high', severity: 4 });
    await zabbix.setFault('unreachable');
    const page = await openPhone({ account: OPERATOR });
    await openScreen(page, `servers/${zabbix.serverId}/hosts/${hostId}`);
    await captureWithText(page, 'host-without-zabbix', 'Items and triggers are unavailable');
  });

  test('chart', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openItemChart(page, 'db-prod-01', '/pgdata: Space utilization');
    await getChart(page).click({ position: { x: 90, y: 100 } });
    await captureWithText(page, 'chart', 'Over threshold');
    await page.getByRole('tab', { name: '30 d' }).click();
    await expect(getChart(page)).toBeVisible();
    await captureScreen(page, 'chart-30-days');
    await page.getByRole('button', { name: 'Image' }).click();
    await captureWithText(page, 'chart-image', 'Other apps');
    await closeSheet(page);
    await enterCustomRange(page, subDays(new Date(), 120), new Date());
    await captureWithText(page, 'chart-range-limit', 'Maximum 90 days');
    await closeSheet(page);
    await failRequests(page, /\/series$/);
    await page.getByRole('tab', { name: '7 d' }).click();
    await captureWithText(page, 'chart-error', 'Couldn’t load the chart');
    await stallRequests(page, /\/series$/);
    await page.getByRole('tab', { name: '24 h' }).click();
    await captureScreen(page, 'chart-loading');
    await page.getByRole('tab', { name: '6 h' }).click();
    await page.context().setOffline(true);
    await captureWithText(page, 'chart-offline', /^Offline, as of/);
  });

  test('chart of other items', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await page.route(/\/series\?/, async (route) => {
      const series = (await (await route.fetch()).json()) as Schemas['Series'];
      const points = series.points.map((point, index) => ({ ...point, isAfterGap: index === 200 }));
      await route.fulfill({ json: { ...series, points: points.filter((_, index) => index < 150 || index >= 200) } });
    });
    for (const [name, itemName, text] of [
      ['chart-gap', 'Available memory', /^\d+ GB$/],
      ['chart-seconds', 'Replication lag', /^Threshold/],
      ['chart-unsupported', 'PgBouncer: Waiting clients', 'Zabbix has no values for this period.'],
      ['chart-log', 'PostgreSQL log', /checkpoint complete/],
    ] as const) {
      await openItemChart(page, 'db-prod-01', itemName);
      await captureWithText(page, name, text);
      await page.getByRole('button', { name: 'Back' }).click();
    }
  });

  test('incident context', async ({ server, openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openDiskIncident(page);
    await captureWithText(page, 'incident-metric', /^Threshold/);
    await page.getByText('Trigger expression').scrollIntoViewIfNeeded();
    await captureScreen(page, 'incident-context');

    const zabbix = await ZabbixSimulator.start(server, { mode: 'direct', name: 'Zabbix Bergen' });
    const trigger = { host: 'db-01', name: 'Replication lag is high', severity: 4 };
    for (const note of ['Restarted the WAL sender.', 'The nightly export again.']) {
      const { eventId } = await zabbix.raise(trigger);
      await zabbix.acknowledge(eventId, note);
      await server.advanceClock(150);
      await zabbix.resolve(eventId);
    }
    await zabbix.raise(trigger);
    await zabbix.setFault('unreachable');
    const api = await server.createApiClient(OPERATOR);
    const { data } = await api.GET('/incidents', {
      params: { query: { sourceIds: [zabbix.serverId], status: 'problem' } },
    });
    await openLink(page, `nocturn://incidents/${data?.items[0]?.id}`);
    await captureWithText(page, 'incident-flapping', 'Couldn’t load the chart');
  });
});
