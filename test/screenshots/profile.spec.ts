import { pressButton } from '../e2e/support/accounts';
import { ADMIN, expect, openTab, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test.use({ hasDemoData: true });

test('profile', async ({ openPhone }) => {
  const page = await openPhone({ account: ADMIN });
  await openTab(page, 'Profile');
  const zabbixAccountRow = page.getByRole('button', { name: 'Using the company’s token' }).first();
  await expect(zabbixAccountRow).toBeVisible();
  await captureScreen(page, 'profile');
  await zabbixAccountRow.click();
  await captureScreen(page, 'profile-personal-token');
  await pressButton(page, 'Back');
  await page.getByText('Connected accounts').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'profile-scrolled');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out-offline');
});
