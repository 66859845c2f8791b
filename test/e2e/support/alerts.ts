import type { Page } from '@playwright/test';

import type { components } from '../../../src/api/schema.gen';
import { expect, openLink } from './fixtures';
import type { Account, TestServer } from './server';

type Push = components['schemas']['NotificationEvent'];

export function listPushes(server: TestServer, { email }: Account): Promise<Push[]> {
  return server.control<Push[]>(`/pushes?email=${encodeURIComponent(email)}`);
}

/** Waits until `count` notifications are recorded as sent. An earlier jump of the clock would expire their lease. */
export async function waitUntilSent(server: TestServer, account: Account, id: string, count: number): Promise<void> {
  const api = await server.createApiClient(account);
  const listSent = async () => {
    const { data } = await api.GET('/incidents/{id}/deliveries', { params: { path: { id } } });
    return data?.items.filter(({ status }) => status === 'sent');
  };
  await expect.poll(listSent).toHaveLength(count);
}

/** The tones that the preview has played on `page`, oldest first. */
export async function listPlayedTones(page: Page): Promise<string[]> {
  return (await page.evaluate(() => localStorage.getItem('preview.playedTones')))?.split(' ') ?? [];
}

/** Opens a deep link once the signed-in app is on screen. */
export async function openScreen(page: Page, path: string): Promise<void> {
  await page.getByTestId('tab-bar').waitFor({ state: 'attached' });
  await openLink(page, `nocturn://${path}`);
}

/** Waits for the registration of a phone that has the notification permission. */
export async function waitUntilRegistered(page: Page): Promise<void> {
  await openScreen(page, 'readiness');
  await expect(page.getByText('Registered for push', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}

export const GRANTED_PERMISSION = { 'preview.notificationPermission': 'granted' };
