import { expect, test } from '../support/fixtures';
import { createMember, getHistoryItems, openIncident, openIncidents } from '../support/incidents';

test('a user without the ack permission has no Acknowledge button', async ({ server, openPhone }) => {
  await openIncidents(server, [{ name: 'Disk full' }]);
  const page = await openPhone({ account: await createMember(server, ['view']) });

  await openIncident(page, 'Disk full');

  await expect(getHistoryItems(page)).toHaveText([/Problem started/]);
  await expect(page.getByRole('button', { name: /^Acknowledge/ })).toHaveCount(0);
});
