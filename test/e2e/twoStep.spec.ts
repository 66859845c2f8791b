import {
  enrollTwoStep,
  expectSignedIn,
  generateCode,
  openSignedInLink,
  pressButton,
  startTwoStepSetup,
  submitSignIn,
} from './support/accounts';
import { expect, OPERATOR, test } from './support/fixtures';

test('enrolment turns two-step sign-in on and shows ten recovery codes', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openSignedInLink(page, 'security');

  const secret = await startTwoStepSetup(page, OPERATOR);
  await page.getByLabel('6-digit code').fill(generateCode(secret));

  await expect(page.getByTestId('recovery-code')).toHaveCount(10);
  await pressButton(page, 'I’ve saved them');
  await expect(page.getByText('Your account is protected')).toBeVisible();
});

test('an authenticator code completes the sign-in', async ({ server, openPhone }) => {
  const { secret } = await enrollTwoStep(server, OPERATOR);
  const page = await openPhone();

  await submitSignIn(page, OPERATOR);
  await page.getByLabel('6-digit code').fill(generateCode(secret, 1));

  await expectSignedIn(page);
});

test('a recovery code completes the sign-in', async ({ server, openPhone }) => {
  const { recoveryCodes } = await enrollTwoStep(server, OPERATOR);
  const page = await openPhone();

  await submitSignIn(page, OPERATOR);
  await pressButton(page, 'Use a recovery code');
  await page.getByLabel('Recovery code').fill(recoveryCodes[0] ?? '');
  await pressButton(page, 'Verify');

  await expectSignedIn(page);
});
