import type { Locator, Page } from '@playwright/test';

import { openTab } from './fixtures';
import type { Account, TestServer } from './server';

export interface IncidentFixture {
  name: string;
  severity?: number;
  hostName?: string;
  hostGroups?: string[];
  tags?: Record<string, string>;
  description?: string;
  ageSeconds?: number;
  isSuppressed?: boolean;
}

/** Opens webhook incidents. `ids` has the order of `incidents`. */
export function openIncidents(server: TestServer, incidents: IncidentFixture[], sourceName?: string) {
  return server.control<{ sourceId: string; ids: string[] }>('/incidents', { sourceName, incidents });
}

/** Returns `count` fixtures named "Problem 1" and so on, in list order. */
export function buildIncidentFixtures(count: number): IncidentFixture[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Problem ${index + 1}`,
    severity: 3,
    hostName: `node-${index + 1}`,
    ageSeconds: 60 + index,
  }));
}

export function createMember(server: TestServer, permissionKeys: string[]): Promise<Account & { id: string }> {
  const permissions = permissionKeys.map((key) => ({ key, allSources: true, sourceIds: [] }));
  return server
    .control<Account & { id: string }>('/members', { permissions })
    .then(({ id, email, password }) => ({ id, email, password }));
}

export function getIncidentRows(page: Page, text?: string): Locator {
  return page.getByTestId('incident-list').getByTestId('incident-row').filter({ hasText: text, visible: true });
}

export async function openIncident(page: Page, name: string): Promise<void> {
  await openTab(page, 'Incidents');
  await getIncidentRows(page, name).first().click();
}

export async function selectIncidents(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Select incidents' }).click();
  for (const name of names) await getIncidentRows(page, name).first().click();
}

/** Completes the acknowledgment sheet once it is open. */
export async function submitAcknowledgment(page: Page, message: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: /^Acknowledge/ });
  await sheet.getByRole('textbox', { name: 'Message' }).fill(message);
  await sheet.getByRole('button', { name: /^Acknowledge/ }).click();
  await sheet.waitFor({ state: 'detached' });
}

export function getHistoryItems(page: Page): Locator {
  return page.getByRole('list', { name: 'History' }).getByRole('listitem');
}

export async function scrollIncidentList(page: Page, distance: number): Promise<void> {
  await page.getByTestId('incident-list').hover();
  await page.mouse.wheel(0, distance);
}
