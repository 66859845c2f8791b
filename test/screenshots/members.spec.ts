import { openSignedInLink, pressButton } from '../e2e/support/accounts';
import { ADMIN, expect, LEAD, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests, stallRequests } from './capture';

test('members', async ({ server, openPhone }) => {
  await server.control('/incidents', { sourceName: 'Alertmanager', incidents: [{}] });
  await server.control('/members', {
    displayName: 'Αικατερίνη Παπαδοπούλου-Lindqvist',
    email: 'aikaterini.papadopoulou-lindqvist@halden.example',
  });
  const page = await openPhone({ account: ADMIN });
  await openSignedInLink(page, 'members');
  await pressButton(page, 'Invite a member');
  await page.getByLabel('E-mail', { exact: true }).fill('noor.aziz@halden.example');
  await captureScreen(page, 'members-invite');
  await pressButton(page, 'Get link');
  await expect(page.getByText('The link is ready')).toBeVisible();
  await captureScreen(page, 'members-invite-link');
  await pressButton(page, 'Close');
  await captureScreen(page, 'members-invite-link-close');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Done');
  await expect(page.getByText('Invited · 1')).toBeVisible();
  await captureScreen(page, 'members');
  await page.getByRole('button', { name: LEAD.email }).click();
  await expect(page.getByText('Permissions', { exact: true })).toBeVisible();
  await captureScreen(page, 'members-detail');
  await page.getByRole('button', { name: /^Acknowledge/ }).click();
  await page.getByRole('switch', { name: 'All sources' }).click();
  await page.getByRole('checkbox', { name: 'Alertmanager' }).click();
  await captureScreen(page, 'members-sources');
});

test('teams, company sign-in and audit log', async ({ openPhone }) => {
  const page = await openPhone({ account: ADMIN });
  await openSignedInLink(page, 'members');
  await page.getByRole('button', { name: 'Teams' }).click();
  const teamRow = page.getByRole('button', { name: /Platform.*members/ });
  await expect(teamRow).toBeVisible();
  await captureScreen(page, 'members-teams');
  await teamRow.click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'members-team-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Company sign-in' }).click();
  await expect(page.getByLabel('Issuer address')).toBeVisible();
  await captureScreen(page, 'members-company-sign-in');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await expect(page.getByText(/Maya Okafor ·/).first()).toBeVisible();
  await captureScreen(page, 'members-audit-log');
});

test('members empty and offline', async ({ openPhone }) => {
  const page = await openPhone({ account: ADMIN });
  await openSignedInLink(page, 'members');
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No matching members')).toBeVisible();
  await captureScreen(page, 'members-empty');
  await page.getByRole('searchbox').clear();
  await expect(page.getByText(LEAD.email)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'members-offline');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`members ${state}`, async ({ openPhone }) => {
    const page = await openPhone({
      account: ADMIN,
      prepare: (newPage) => interceptRequests(newPage, /^\/(members|teams|audit-log|company)/),
    });
    await openSignedInLink(page, 'members');
    await expect(page.getByText('Audit log')).toBeVisible();
    await captureScreen(page, `members-${state}`);
    for (const [rowName, name] of [
      ['Teams', 'teams'],
      ['Company sign-in', 'company-sign-in'],
      ['Audit log', 'audit-log'],
    ]) {
      await page.getByRole('button', { name: rowName }).click();
      await captureScreen(page, `members-${name}-${state}`);
      await pressButton(page, 'Back');
    }
  });
}
