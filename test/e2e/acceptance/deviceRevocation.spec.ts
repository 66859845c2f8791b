import { confirmWithPassword, expectSignedIn, pressButton } from '../support/accounts';
import { expect, openTab, OPERATOR, test } from '../support/fixtures';

test('a device that is revoked from another device is signed out with a message', async ({ openPhone }) => {
  const sparePhone = await openPhone({ account: OPERATOR, deviceName: 'Spare phone' });
  await expectSignedIn(sparePhone);
  const mainPhone = await openPhone({ account: OPERATOR, deviceName: 'Main phone' });

  await openTab(mainPhone, 'Profile');
  await mainPhone.getByRole('button', { name: 'Security' }).click();
  await pressButton(mainPhone, 'Revoke Spare phone');
  await confirmWithPassword(mainPhone, OPERATOR);

  await expect(sparePhone.getByText('This device was signed out')).toBeVisible({ timeout: 60_000 });
  await expect(mainPhone.getByText('Signed-in devices · 1')).toBeVisible();
});
