import { expect, LEAD, openLink, OPERATOR, test } from './support/fixtures';
import { exportTimeline } from './support/handover';

test('a handover summary is posted to a conversation', async ({ server, openPhone }) => {
  await server.control('/incidents', { incidents: [{ name: 'Disk is full', hostName: 'db-01', severity: 5 }] });
  const api = await server.createApiClient(LEAD);
  const colleagues = await api.GET('/colleagues');
  const memberIds =
    colleagues.data?.items.filter(({ displayName }) => displayName === 'Tomás Reyes').map(({ id }) => id) ?? [];
  await api.POST('/conversations', { body: { type: 'group', title: 'Day shift', memberIds } });
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, 'nocturn://handover');

  await page.getByRole('button', { name: 'Post to a chat' }).click();
  await page.getByRole('radio', { name: 'Day shift' }).click();
  await page.getByRole('button', { name: 'Send to Day shift' }).click();

  await expect
    .poll(async () => JSON.stringify((await api.GET('/conversations')).data))
    .toContain('Still open: 1 (1 unacknowledged)');
});

test('a timeline is exported as Markdown', async ({ server, openPhone }) => {
  const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [{ name: 'Disk is full' }] });
  const api = await server.createApiClient(LEAD);
  await api.POST('/incidents/ack', { body: { ids, message: 'Freeing space' } });
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, `nocturn://incidents/${ids[0]}/timeline`);

  expect(await exportTimeline(page)).toMatch(/^# Disk is full\n.*Priya Nair acknowledged\n {2}> Freeing space/s);
});
