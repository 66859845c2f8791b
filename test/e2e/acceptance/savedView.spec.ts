import { expect, openTab, OPERATOR, test } from '../support/fixtures';
import { getIncidentRows, openIncidents } from '../support/incidents';

test('a filter saved as a private view appears with its count', async ({ server, openPhone }) => {
  const { ids } = await openIncidents(server, [
    { name: 'Known lag', hostName: 'db-01' },
    { name: 'Disk full', hostName: 'db-01' },
    { name: 'High load', hostName: 'db-01' },
    { name: 'Slow pages', hostName: 'web-01' },
  ]);
  const client = await server.createApiClient(OPERATOR);
  await client.POST('/incidents/ack', { body: { ids: ids.slice(0, 1) } });
  const page = await openPhone({ account: OPERATOR });

  await openTab(page, 'Incidents');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Unacknowledged' }).click();
  await page.getByRole('button', { name: /^Hosts/ }).click();
  await page.getByRole('searchbox', { name: 'Search hosts' }).fill('DB');
  await page.getByRole('dialog', { name: 'Hosts' }).getByRole('checkbox', { name: 'db-01' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save view' }).click();
  const editor = page.getByRole('dialog', { name: 'New view' });
  await editor.getByRole('textbox', { name: 'Name' }).fill('DB');
  await editor.getByRole('button', { name: 'Save view' }).click();

  await expect(page.getByRole('button', { name: 'View: DB' })).toBeVisible();
  await expect(getIncidentRows(page)).toHaveCount(2);
  await openTab(page, 'Dashboard');
  await expect(page.getByRole('button', { name: 'DB, 2 active, Private' })).toBeVisible();
});
