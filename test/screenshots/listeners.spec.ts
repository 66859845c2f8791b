import type { Page } from '@playwright/test';

import { openScreen } from '../e2e/support/alerts';
import { ADMIN, expect, OPERATOR, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests, stallRequests } from './capture';

async function captureSheet(page: Page, buttonName: string, screenshotName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await captureScreen(page, screenshotName);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('listeners and their editor', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openScreen(page, 'listeners');
    await page.getByText('3 listeners are on').waitFor();
    await captureScreen(page, 'listeners');
    await captureSheet(page, 'Any disaster', 'listeners-shared');

    await page.getByRole('button', { name: 'Production databases' }).click();
    await page.getByText(/^\d+ matches$/).waitFor();
    await captureScreen(page, 'listener-editor');
    await captureSheet(page, 'Last 7 days', 'listener-editor-matches');
    await captureSheet(page, 'Tags', 'listener-editor-tags');
    await captureSheet(page, 'Tone: Siren', 'listener-editor-tone');
    await page.getByText('Turned on by').scrollIntoViewIfNeeded();
    await captureScreen(page, 'listener-editor-scrolled');
    await captureSheet(page, 'Reminders', 'listener-editor-reminders');
    await captureSheet(page, 'After 20 min', 'listener-editor-escalation');
    await captureSheet(page, 'Active hours', 'listener-editor-hours');
    await captureSheet(page, 'Pause for me', 'listener-editor-pause');
    await captureSheet(page, 'Shared with', 'listener-editor-sharing');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.context().setOffline(true);
    await page
      .getByText(/^Offline, as of/)
      .last()
      .waitFor();
    await captureScreen(page, 'listeners-offline');
  });

  test('the suggestion above shared listeners', async ({ openPhone }) => {
    const page = await openPhone({ account: { ...OPERATOR, email: 'samir.haddad@halden.example' } });
    await openScreen(page, 'listeners');
    await page.getByText('Choose what wakes you').waitFor();
    await captureScreen(page, 'listeners-suggested');
  });

  test('listeners without the notification permission', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR, storage: { 'preview.notificationPermission': 'denied' } });
    await openScreen(page, 'listeners');
    await page.getByText('Notifications are off for Nocturn').waitFor();
    await captureScreen(page, 'listeners-denied');
  });
});

test('empty, loading and error states', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openScreen(page, 'listeners');
  await page.getByText('Choose what wakes you').waitFor();
  await captureScreen(page, 'listeners-empty');
  await page.getByRole('button', { name: 'New listener' }).click();
  await page.getByRole('button', { name: 'Save listener' }).click();
  await captureScreen(page, 'listener-editor-invalid');

  for (const [state, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
    const phone = await openPhone({ account: OPERATOR, prepare: (target) => intercept(target, /^\/listeners/) });
    await openScreen(phone, 'listeners');
    await captureScreen(phone, `listeners-${state}`);
  }
});
