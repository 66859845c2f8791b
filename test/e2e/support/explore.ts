import type { Page } from '@playwright/test';
import { format } from 'date-fns';

import { openTab } from './fixtures';

export async function searchExplore(page: Page, text: string): Promise<void> {
  await openTab(page, 'Explore');
  await page.getByRole('searchbox', { name: 'Search hosts, triggers and data' }).fill(text);
}

/** Opens the chart of the first item whose host and name match, on the demo's first server. */
export async function openItemChart(page: Page, hostName: string, itemName: string): Promise<void> {
  await searchExplore(page, `${hostName} ${itemName}`);
  await page
    .getByRole('button', { name: `${itemName} ${hostName}` })
    .first()
    .click();
}

export async function enterCustomRange(page: Page, from: Date, to: Date): Promise<void> {
  await page.getByRole('tab', { name: 'Custom' }).click();
  // A click waits for the sheet to stop moving; focusing a field that is still off screen would scroll the page.
  await page.getByRole('heading', { name: 'Custom range' }).click();
  await page.getByLabel('From', { exact: true }).fill(format(from, "yyyy-MM-dd'T'HH:mm"));
  await page.getByLabel('To', { exact: true }).fill(format(to, "yyyy-MM-dd'T'HH:mm"));
}

export function getChart(page: Page) {
  return page.getByRole('img', { name: /^Chart of/ });
}

/** Opens the demo's disk incident on db-prod-01 from its host. */
export async function openDiskIncident(page: Page): Promise<void> {
  await searchExplore(page, 'db-prod-01');
  await page.getByRole('button', { name: /^db-prod-01/ }).click();
  await page.getByTestId('incident-row').filter({ hasText: '/pgdata', visible: true }).click();
}
