import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';

import { expect, openLink } from './fixtures';
import type { Account, TestServer } from './server';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function submitSignIn(page: Page, { email, password }: Account): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

export async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

export async function confirmWithPassword(page: Page, { password }: Account): Promise<void> {
  await page.getByLabel('Account password').fill(password);
  await pressButton(page, 'Confirm');
}

export async function openSignedInLink(page: Page, path: string): Promise<void> {
  await expectSignedIn(page);
  await openLink(page, `nocturn://${path}`);
}

/** Opens the server's page for `webLink` and follows it into the app. */
export async function followWebLink(page: Page, webLink: string): Promise<void> {
  await expect(page.getByText('Sign in to your company')).toBeVisible();
  const linkPage = await page.context().newPage();
  await linkPage.goto(webLink);
  const appLink = await linkPage.locator('a[href^="nocturn://"]').getAttribute('href');
  await linkPage.close();
  await openLink(page, appLink ?? '');
}

export async function waitForMailedLink(server: TestServer, email: string): Promise<string> {
  async function findLink() {
    const { items } = await server.control<{ items: { body: string }[] }>(`/mail?to=${email}`);
    return /http\S+\/links\/\S+/.exec(items[0]?.body ?? '')?.[0] ?? '';
  }
  await expect.poll(findLink).not.toBe('');
  return findLink();
}

/** `stepOffset` selects a later 30 s step, because the server accepts each step once. */
export function generateCode(secret: string, stepOffset = 0): string {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * 30_000 });
}

/** Turns two-step sign-in on through the API. */
export async function enrollTwoStep(server: TestServer, account: Account) {
  const client = await server.createApiClient(account);
  const stepUp = await client.POST('/auth/step-up', { body: { password: account.password } });
  const header = { 'X-Step-Up-Token': stepUp.data?.stepUpToken };
  const secret = (await client.POST('/me/totp', { params: { header } })).data?.secret ?? '';
  const { data } = await client.POST('/me/totp/confirm', { body: { code: generateCode(secret) } });
  return { secret, recoveryCodes: data?.recoveryCodes ?? [] };
}

/** Starts the enrolment from Security and returns the key that the app shows. */
export async function startTwoStepSetup(page: Page, account: Account): Promise<string> {
  await page.getByRole('switch', { name: 'Two-step sign-in' }).click();
  await confirmWithPassword(page, account);
  return page.getByText(/^[A-Z2-7]{32}$/).innerText();
}

export async function setBiometricOutcome(page: Page, outcome: 'success' | 'cancelled' | 'failed' | 'invalidated') {
  await page.evaluate((value) => localStorage.setItem('preview.biometrics', value), outcome);
}

export async function signInWithBiometricUnlock(page: Page, account: Account): Promise<void> {
  await setBiometricOutcome(page, 'success');
  await submitSignIn(page, account);
  await pressButton(page, 'Turn on');
  await expect(page.getByText('Biometric unlock is on')).toBeVisible();
}
