import {
  confirmWithPassword,
  expectSignedIn,
  followWebLink,
  openSignedInLink,
  pressButton,
  submitSignIn,
  waitForMailedLink,
} from './support/accounts';
import { ADMIN, expect, openTab, OPERATOR, test } from './support/fixtures';

test('an invited person joins with a corporate account', async ({ server, openPhone }) => {
  const adminPhone = await openPhone({ account: ADMIN });
  await openSignedInLink(adminPhone, 'members');
  await pressButton(adminPhone, 'Invite a member');
  await adminPhone.getByLabel('E-mail', { exact: true }).fill('noor@halden.example');
  await adminPhone.getByRole('radio', { name: 'Team lead' }).click();
  await pressButton(adminPhone, 'Send invitation');
  const page = await openPhone();

  await followWebLink(page, await waitForMailedLink(server, 'noor@halden.example'));
  await page.getByLabel('Your name').fill('Noor Aziz');
  await pressButton(page, 'Accept invitation');
  await pressButton(page, 'Use corporate account');

  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Noor Aziz, Team lead' })).toBeVisible();
});

test('a granted permission reaches the member’s open app', async ({ openPhone }) => {
  const memberPhone = await openPhone({ account: OPERATOR });
  await openTab(memberPhone, 'Profile');
  const adminPhone = await openPhone({ account: ADMIN });
  await openSignedInLink(adminPhone, 'members');

  await adminPhone.getByRole('button', { name: OPERATOR.email }).click();
  await adminPhone.getByRole('switch', { name: 'Manage members' }).click();
  await pressButton(adminPhone, 'Save');

  await expect(memberPhone.getByRole('button', { name: 'Members' })).toBeVisible();
});

test('a removed member is signed out with "No authorised company"', async ({ openPhone }) => {
  const memberPhone = await openPhone({ account: OPERATOR });
  await expectSignedIn(memberPhone);
  const adminPhone = await openPhone({ account: ADMIN });
  await openSignedInLink(adminPhone, 'members');

  await adminPhone.getByRole('button', { name: OPERATOR.email }).click();
  await pressButton(adminPhone, 'Remove from company');
  await pressButton(adminPhone, 'Remove');

  await expect(memberPhone.getByText('No authorised company')).toBeVisible();
});

test('passwords stop working once a tested corporate sign-in is the only method', async ({ openPhone }) => {
  const adminPhone = await openPhone({ account: ADMIN });
  await openSignedInLink(adminPhone, 'members');
  await adminPhone.getByRole('button', { name: 'Company sign-in' }).click();
  await pressButton(adminPhone, 'Test sign-in');
  await expect(adminPhone.getByText('Corporate sign-in works')).toBeVisible();
  await adminPhone.getByRole('radio', { name: 'Corporate' }).click();
  await pressButton(adminPhone, 'Save');
  await confirmWithPassword(adminPhone, ADMIN);
  await expect(adminPhone.getByText('Sign-in settings saved')).toBeVisible();

  const page = await openPhone();
  await submitSignIn(page, OPERATOR);

  await expect(page.getByRole('alert')).toContainText('corporate');
});
