import { listPlayedTones, listPushes } from '../support/alerts';
import { expect, OPERATOR, test } from '../support/fixtures';

test('a critical listener plays its tone on Test and pushes a matching incident', async ({ server, openPhone }) => {
  await server.control('/incidents', { incidents: [{ name: 'Old problem', severity: 4 }] });
  const page = await openPhone({ account: OPERATOR });
  await page.getByRole('button', { name: 'Listeners: none is on' }).click();
  await page.getByRole('button', { name: 'New listener' }).click();
  await page.getByLabel('Name').fill('Night shift');
  await page.getByRole('radiogroup', { name: 'Minimum severity' }).getByRole('radio', { name: 'High' }).click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await expect(page.getByText('1 match')).toBeVisible();

  await page.getByRole('button', { name: 'Test' }).click();

  await expect(page.getByText('The test reached this phone')).toBeVisible();
  expect(await listPlayedTones(page)).toEqual(['siren']);

  await page.getByRole('button', { name: 'Save listener' }).click();
  await expect(page.getByText('1 listener is on')).toBeVisible();
  await server.control('/incidents', {
    incidents: [
      { name: 'Backup is late', severity: 3 },
      { name: 'Database is down', severity: 4 },
    ],
  });

  await expect(page.getByTestId('in-app-alert')).toContainText('Database is down');
  await expect
    .poll(() => listPushes(server, OPERATOR))
    .toMatchObject([
      { kind: 'test' },
      { kind: 'incident', title: 'Database is down', urgency: 'critical', tone: 'siren' },
    ]);
  expect(await listPlayedTones(page)).toEqual(['siren', 'siren']);
});
