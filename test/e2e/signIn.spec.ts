import {
  confirmWithPassword,
  expectSignedIn,
  followWebLink,
  openSignedInLink,
  pressButton,
  submitSignIn,
  waitForMailedLink,
} from './support/accounts';
import { expect, openTab, OPERATOR, test } from './support/fixtures';

const NEW_PASSWORD = 'a different passphrase';

test('a password sign-in survives a restart', async ({ openPhone }) => {
  const page = await openPhone();
  await submitSignIn(page, { ...OPERATOR, email: ` ${OPERATOR.email.toUpperCase()} ` });
  await expectSignedIn(page);

  await page.reload();

  await expectSignedIn(page);
});

test('an expired access token is refreshed without a sign-out', async ({ server, openPhone }) => {
  const page = await openPhone({ account: OPERATOR, deviceName: 'Main phone' });
  await expectSignedIn(page);

  await server.advanceClock(20 * 60);
  await openSignedInLink(page, 'security');

  await expect(page.getByText('Main phone')).toBeVisible();
});

test('a corporate account signs in and shows as linked', async ({ openPhone }) => {
  const page = await openPhone();

  await page.getByLabel('Work e-mail').fill(OPERATOR.email);
  await pressButton(page, 'Use corporate account');

  await openTab(page, 'Profile');
  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
});

test('the first admin of a company joins by the invitation link', async ({ server, openPhone }) => {
  const { link } = await server.control<{ link: string }>('/companies', {
    name: 'Acme',
    adminEmail: 'ada@acme.example',
  });
  const page = await openPhone();

  await followWebLink(page, link);
  await page.getByLabel('Your name').fill('Ada Novak');
  await page.getByLabel('Choose a password').fill(NEW_PASSWORD);
  await pressButton(page, 'Accept invitation');

  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Ada Novak, Admin at Acme' })).toBeVisible();
});

test('a mailed reset link sets a new password', async ({ server, openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Forgot password?');
  await page.getByLabel('Account e-mail').fill(OPERATOR.email);
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await pressButton(page, 'Back');

  await followWebLink(page, await waitForMailedLink(server, OPERATOR.email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password changed. Sign in with the new one.')).toBeVisible();
  await submitSignIn(page, { ...OPERATOR, password: NEW_PASSWORD });

  await expectSignedIn(page);
});

test('a password change signs out the other devices', async ({ openPhone }) => {
  const otherPhone = await openPhone({ account: OPERATOR });
  await expectSignedIn(otherPhone);
  const page = await openPhone({ account: OPERATOR });

  await openSignedInLink(page, 'security');
  await pressButton(page, 'Change password');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await confirmWithPassword(page, OPERATOR);

  await expect(otherPhone.getByText('Your password was changed')).toBeVisible();
  await expect(page.getByText('Signed-in devices · 1')).toBeVisible();
});
