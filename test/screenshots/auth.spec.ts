import {
  enrollTwoStep,
  followWebLink,
  generateCode,
  openSignedInLink,
  pressButton,
  setBiometricOutcome,
  startTwoStepSetup,
  submitSignIn,
} from '../e2e/support/accounts';
import { ADMIN, expect, openLink, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests } from './capture';

test('sign-in', async ({ server, openPhone }) => {
  await enrollTwoStep(server, ADMIN);
  const page = await openPhone();
  await page.getByLabel('Work e-mail').fill(ADMIN.email);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Change server');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'sign-in-forgot-password');
  await pressButton(page, 'Back');
  await submitSignIn(page, ADMIN);
  await page.getByLabel('6-digit code').fill('4829');
  await captureScreen(page, 'sign-in-two-step');
});

test('signed-out notices', async ({ openPhone }) => {
  for (const reason of ['revoked', 'no_authorised_company']) {
    const page = await openPhone({ storage: { signOutNotice: JSON.stringify({ reason, unsentActionCount: 2 }) } });
    await expect(page.getByText(/signed out/)).toBeVisible();
    await captureScreen(page, `sign-in-${reason.replaceAll('_', '-')}`);
  }
});

test('invitation', async ({ server, openPhone }) => {
  const { link } = await server.control<{ link: string }>('/companies', {
    name: 'Nordvik Energy',
    adminEmail: 'ada@nordvik.example',
  });
  const page = await openPhone();
  await followWebLink(page, link);
  await page.getByLabel('Your name').fill('Ada Novak');
  await captureScreen(page, 'invitation');
  await openLink(page, 'nocturn://invitation/used');
  await expect(page.getByText('This invitation has expired')).toBeVisible();
  await captureScreen(page, 'invitation-expired');
  await openLink(page, 'nocturn://invitation/other?server=https://nocturn.nordvik.example');
  await captureScreen(page, 'invitation-server-confirmation');
});

test('password reset', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByText('Sign in to your company')).toBeVisible();
  await openLink(page, 'nocturn://password-reset/used');
  await page.getByLabel('New password').fill('a long new password');
  await page.getByLabel('Repeat password').fill('a long new password');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-reset-link-expired');
});

test('lock', async ({ openPhone }) => {
  const page = await openPhone({ storage: { 'preview.biometrics': 'success' } });
  await submitSignIn(page, ADMIN);
  await expect(page.getByText('Use biometric unlock?')).toBeVisible();
  await captureScreen(page, 'biometric-setup');
  await pressButton(page, 'Turn on');
  await expect(page.getByText('Biometric unlock is on')).toBeVisible();
  await setBiometricOutcome(page, 'cancelled');
  await page.reload();
  await expect(page.getByText('Nocturn is locked')).toBeVisible();
  await captureScreen(page, 'lock');
  await pressButton(page, 'Use password');
  await captureScreen(page, 'lock-password');
  await setBiometricOutcome(page, 'invalidated');
  await page.reload();
  await expect(page.getByText(/biometrics on this phone have changed/)).toBeVisible();
  await captureScreen(page, 'lock-biometrics-changed');
});

test('security', async ({ server, openPhone }) => {
  await server.createSession(ADMIN, 'iPhone 13 (on-call spare)');
  await server.createSession(ADMIN, 'iPad mini');
  const page = await openPhone({ account: ADMIN, storage: { 'preview.biometrics': 'success' } });
  await openSignedInLink(page, 'security');
  const secret = await startTwoStepSetup(page, ADMIN);
  await captureScreen(page, 'two-step-setup');
  await page.getByLabel('6-digit code').fill(generateCode(secret));
  await expect(page.getByText('Save your recovery codes')).toBeVisible();
  await captureScreen(page, 'two-step-recovery-codes');
  await pressButton(page, 'I’ve saved them');
  await expect(page.getByText('Your account is protected')).toBeVisible();
  await captureScreen(page, 'security');
  await pressButton(page, 'Revoke iPad mini');
  await captureScreen(page, 'security-confirmation');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'security-change-password');
});

test('security error', async ({ openPhone }) => {
  const page = await openPhone({ account: ADMIN, prepare: (newPage) => failRequests(newPage, /^\/sessions/) });
  await openSignedInLink(page, 'security');
  await expect(page.getByText('Couldn’t load your devices')).toBeVisible();
  await captureScreen(page, 'security-error');
});
