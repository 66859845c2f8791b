import type { Page } from '@playwright/test';

import { openTab } from './fixtures';

export async function openIntegrations(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Integrations' }).click();
}

export async function openIntegrationEditor(page: Page, kind: 'Zabbix server' | 'Webhook'): Promise<void> {
  await page.getByRole('button', { name: 'Add integration' }).click();
  await page.getByRole('dialog', { name: 'Add integration' }).getByRole('button', { name: kind }).click();
}

export async function fillServerForm(page: Page, { url, apiToken }: { url: string; apiToken: string }): Promise<void> {
  await page.getByLabel('Name', { exact: true }).fill('Zabbix Lab');
  await page.getByLabel('Zabbix address').fill(url);
  await page.getByLabel('API token').fill(apiToken);
}

/** Presses the copy button of the topmost value with this label, and returns what it copied. */
export async function copyValue(page: Page, label: string): Promise<string> {
  await page
    .getByRole('button', { name: `Copy ${label}` })
    .last()
    .click();
  await page.getByText(`${label} copied`).waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}
