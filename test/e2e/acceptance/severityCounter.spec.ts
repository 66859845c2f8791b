import { expect, OPERATOR, test } from '../support/fixtures';
import { getIncidentRows, openIncidents } from '../support/incidents';

test('a severity counter shows an open problem and opens the filtered list', async ({ server, openPhone }) => {
  await openIncidents(server, [{ name: 'Certificate expires', severity: 2 }]);
  const page = await openPhone({ account: OPERATOR });
  await expect(page.getByRole('button', { name: 'High: 0' })).toBeVisible();

  await openIncidents(server, [{ name: 'Replication lag', severity: 4 }]);
  await page.getByRole('button', { name: 'High: 1' }).click();

  await expect(getIncidentRows(page)).toHaveText([/Replication lag/]);
});
