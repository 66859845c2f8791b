import { openSignedInLink, pressButton, setBiometricOutcome, signInWithBiometricUnlock } from './support/accounts';
import { expect, openLink, OPERATOR, test } from './support/fixtures';

test('a link waits behind the lock screen until the password unlocks the app', async ({ openPhone }) => {
  const page = await openPhone();
  await signInWithBiometricUnlock(page, OPERATOR);
  await setBiometricOutcome(page, 'cancelled');
  await page.reload();
  await expect(page.getByText('Nocturn is locked')).toBeVisible();

  await openLink(page, 'nocturn://security');
  await pressButton(page, 'Use password');
  await page.getByLabel('Account password').fill(OPERATOR.password);
  await expect(page.getByText('Signed-in devices')).toHaveCount(0);
  await pressButton(page, 'Unlock with password');

  await expect(page.getByRole('heading', { name: 'Security' })).toBeVisible();
});

test('biometrics confirm a device revocation with the server', async ({ server, openPhone }) => {
  await server.createSession(OPERATOR, 'Spare phone');
  const page = await openPhone();
  await signInWithBiometricUnlock(page, OPERATOR);

  await openSignedInLink(page, 'security');
  await pressButton(page, 'Revoke Spare phone');

  await expect(page.getByText('Spare phone was signed out')).toBeVisible();
});
