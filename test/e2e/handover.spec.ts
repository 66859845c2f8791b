import type { Page } from '@playwright/test';

import { expect, LEAD, openLink, OPERATOR, test } from './support/fixtures';
import { exportTimeline } from './support/handover';

test.describe('a handover summary', () => {
  let page: Page;

  test.beforeEach(async ({ server, openPhone }) => {
    await server.control('/incidents', { incidents: [{ name: 'Disk is full', hostName: 'db-01', severity: 5 }] });
    const api = await server.createApiClient(LEAD);
    const colleagues = await api.GET('/colleagues');
    const memberIds =
      colleagues.data?.items.filter(({ displayName }) => displayName === 'Tomás Reyes').map(({ id }) => id) ?? [];
    await api.POST('/conversations', { body: { type: 'group', title: 'Day shift', memberIds } });
    page = await openPhone({ account: OPERATOR });
    await openLink(page, 'nocturn://handover');
    await page.getByRole('button', { name: 'Post to a chat' }).click();
    await page.getByRole('radio', { name: 'Day shift' }).click();
    await page.getByRole('button', { name: 'Send to Day shift' }).click();
  });

  test('names its readers before it is posted', async () => {
    await expect(page.getByRole('dialog')).toContainText('Visible to Priya Nair, anyone who joins later');
  });

  test('is posted exactly as it was shown', async ({ server }) => {
    const shownText = await page
      .getByRole('dialog')
      .getByText(/^Handover, .*Disk is full/s)
      .textContent();

    await page.getByRole('button', { name: 'Post', exact: true }).click();

    const api = await server.createApiClient(LEAD);
    const path = { id: (await api.GET('/conversations')).data?.items[0]?.id ?? '' };
    const getLastBody = async () =>
      (await api.GET('/conversations/{id}/messages', { params: { path } })).data?.items[0]?.body;
    await expect.poll(getLastBody).toBe(shownText);
  });
});

test('a timeline is exported as Markdown', async ({ server, openPhone }) => {
  const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [{ name: 'Disk is full' }] });
  const api = await server.createApiClient(LEAD);
  await api.POST('/incidents/ack', { body: { ids, message: 'Freeing space' } });
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, `nocturn://incidents/${ids[0]}/timeline`);

  expect(await exportTimeline(page)).toMatch(/^# Disk is full\n.*Priya Nair acknowledged\n {2}> Freeing space/s);
});
