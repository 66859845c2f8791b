import { expect, openTab, OPERATOR, test } from '../support/fixtures';
import {
  buildIncidentFixtures,
  getHistoryItems,
  getIncidentRows,
  openIncidents,
  selectIncidents,
  submitAcknowledgment,
} from '../support/incidents';

test('a bulk acknowledgment marks each incident and records user, time and message', async ({ server, openPhone }) => {
  await openIncidents(server, buildIncidentFixtures(4));
  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Incidents');

  await selectIncidents(page, ['Problem 1', 'Problem 2', 'Problem 3']);
  await page.getByRole('button', { name: 'Acknowledge 3' }).click();
  await submitAcknowledgment(page, 'Rack 4 lost power');

  await expect(getIncidentRows(page, 'ACK')).toHaveCount(3);
  await expect(getIncidentRows(page, 'Problem 4')).not.toContainText('ACK');
  await getIncidentRows(page, 'Problem 2').click();
  await expect(getHistoryItems(page).first()).toHaveText(/^You acknowledged.*\d\d:\d\dRack 4 lost power$/);
});
