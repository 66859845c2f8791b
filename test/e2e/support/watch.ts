import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import createClient from 'openapi-fetch';

import type { paths } from '../../../src/api/schema.gen';
import { expect, openTab } from './fixtures';
import type { Account } from './server';

/** The storage of a phone whose watch has the app installed. */
export const WATCH_READY = { 'preview.watch': 'ready' };

interface PairingOffer {
  serverUrl: string;
  secret: string;
}

export async function openWatchScreen(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Watch/ }).click();
}

/** Starts a pairing on the Watch screen, and returns what the phone passes to the watch. */
export async function startPairing(page: Page): Promise<PairingOffer> {
  await page.getByRole('button', { name: 'Pair watch' }).click();
  await expect(page.getByText('Open Nocturn on your watch')).toBeVisible();
  return JSON.parse(await page.evaluate(() => localStorage.getItem('preview.watchOffer') ?? '')) as PairingOffer;
}

/** Presses a button that needs a security confirmation, and gives the password. */
export async function pressAndConfirm(page: Page, buttonName: string, account: Account): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByLabel('Account password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
}

export async function confirmPairing(page: Page, account: Account): Promise<void> {
  await pressAndConfirm(page, 'Confirm pairing', account);
  await expect(page.getByText('Almost there')).toBeVisible();
}

/** Returns the watch's side of the pairing, over plain HTTP. Each call is one poll. */
export function createClaimer({ serverUrl, secret }: PairingOffer) {
  const client = createClient<paths>({ baseUrl: serverUrl });
  const body = { secret, claimToken: randomUUID(), deviceName: 'Apple Watch' };
  return async function claimPairing() {
    const { data, error } = await client.POST('/watch/claim', { body });
    if (!data) throw new Error(`POST /watch/claim failed with ${error.code}`);
    return data;
  };
}

export async function expectAcknowledgmentInHistory(page: Page, message: string): Promise<void> {
  const entry = page.getByRole('list', { name: 'History' }).getByRole('listitem').filter({ hasText: message });
  await expect(entry).toContainText(/You acknowledged/);
}
