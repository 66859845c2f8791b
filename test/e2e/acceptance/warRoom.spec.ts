import { getThread, openConversation, pressButton, sendText } from '../support/chat';
import { expect, LEAD, openTab, OPERATOR, test } from '../support/fixtures';
import { ZabbixSimulator } from '../support/zabbix';

test('a war room includes the host’s followers, and its card follows the incident to its resolution', async ({
  server,
  openPhone,
}) => {
  const zabbix = await ZabbixSimulator.start(server, { mode: 'direct' });
  const { eventId, hostId } = await zabbix.raise({ host: 'db-01', name: 'Disk is full', severity: 5 });
  const followerApi = await server.createApiClient(OPERATOR);
  await followerApi.PUT('/servers/{id}/hosts/{hostId}/follow', { params: { path: { id: zabbix.serverId, hostId } } });
  const opener = await openPhone({ account: LEAD });
  const follower = await openPhone({ account: OPERATOR });

  await openTab(opener, 'Incidents');
  await opener.getByTestId('incident-row').filter({ hasText: 'Disk is full', visible: true }).click();
  await pressButton(opener, 'War room');
  await expect(opener.getByText('War room · 2 members')).toBeVisible();
  await sendText(opener, 'Freeing space');

  await openTab(follower, 'Incidents');
  await expect(follower.getByTestId('incident-row').filter({ visible: true })).toContainText('War room');
  await openConversation(follower, 'db-01 · Disk is full');
  await expect(getThread(follower).getByText('Freeing space')).toBeVisible();

  const cards = [opener, follower].map((page) => page.getByRole('button', { name: /^Disk is full Live Disaster/ }));
  await pressButton(follower, 'Acknowledge');
  await follower.getByRole('dialog').getByRole('button', { name: 'Acknowledge', exact: true }).click();
  for (const card of cards) await expect(card).toContainText('ACK');
  await expect(getThread(opener).getByText('Tomás Reyes acknowledged the incident')).toBeVisible();

  await zabbix.resolve(eventId);
  for (const card of cards) await expect(card).toContainText('Resolved');
  await expect(getThread(follower).getByText('The incident is resolved')).toBeVisible();
});
