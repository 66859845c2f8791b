import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { followWebLink, submitSignIn } from './support/accounts';
import { enterCustomRange, getChart, openDiskIncident, openItemChart, searchExplore } from './support/explore';
import { expect, LEAD, openLink, OPERATOR, test } from './support/fixtures';
import { readSharedFile } from './support/handover';
import { ZabbixSimulator } from './support/zabbix';

test.use({ hasDemoData: true });

async function copyChartLink(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a followed host behind the connector is listed before anything is typed', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await searchExplore(page, 'nas-01');
  await page.getByRole('button', { name: 'Server: Zabbix Frankfurt' }).click();
  await page.getByRole('radio', { name: 'Zabbix Oslo' }).click();
  await page.getByRole('button', { name: /^osl-nas-01/ }).click();

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByText('1 follower')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByRole('heading', { name: 'Following' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^osl-nas-01/ })).toBeVisible();
});

test('touching a chart shows the value at that time', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openItemChart(page, 'db-prod-01', 'Available memory');

  await getChart(page).click();

  await expect(page.getByTestId('chart-tooltip')).toContainText(/\d GB.*\d\d:\d\d/);
});

test('holding a chart shows the value until the finger lifts', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openItemChart(page, 'db-prod-01', 'Available memory');
  await getChart(page).hover();

  await page.mouse.down();
  await expect(page.getByTestId('chart-tooltip')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});

test('a chart is shared as a PNG', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openItemChart(page, 'db-prod-01', 'CPU utilization');
  await page.getByRole('button', { name: 'Image' }).click();

  const image = await readSharedFile(page, 'Other apps');

  expect(image.subarray(1, 4).toString()).toBe('PNG');
});

test('a copied link opens the same chart and range for a colleague, after sign-in', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openItemChart(page, 'db-prod-01', 'CPU utilization');
  await enterCustomRange(page, subDays(new Date(), 80), subDays(new Date(), 2));
  await page.getByRole('button', { name: 'Show this range' }).click();
  const summary = await getChart(page).getAttribute('aria-label');
  const link = await copyChartLink(page);
  const colleaguePage = await openPhone();

  await followWebLink(colleaguePage, link);
  await submitSignIn(colleaguePage, LEAD);

  await expect(getChart(colleaguePage)).toHaveAttribute('aria-label', summary ?? 'no summary');
});

test('an incident shows its metric, followers and runbook', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });

  await openDiskIncident(page);

  await expect(getChart(page)).toHaveAttribute('aria-label', /past the threshold of 90%/);
  await expect(page.getByText('5 follow this host')).toBeVisible();
  await expect(page.getByRole('link', { name: /wiki\.halden\.example/ })).toBeVisible();
});

test('an incident can be acknowledged while Zabbix is unreachable', async ({ server, openPhone }) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'direct', name: 'Zabbix Bergen' });
  await zabbix.raise({ host: 'db-01', name: 'Disk is full', severity: 4 });
  await zabbix.setFault('unreachable');
  const api = await server.createApiClient(OPERATOR);
  const { data } = await api.GET('/incidents', { params: { query: { sourceIds: [zabbix.serverId] } } });
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, `nocturn://incidents/${data?.items[0]?.id}`);
  await expect(page.getByText('Zabbix Bergen can’t be reached.')).toBeVisible();

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Acknowledge/ })
    .click();

  await expect(page.getByText('Not yet in Zabbix')).toBeVisible();
});
