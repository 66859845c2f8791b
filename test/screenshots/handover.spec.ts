import { expect, LEAD, openLink, OPERATOR, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests, stallRequests } from './capture';

test('handover states', async ({ openPhone }) => {
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, 'nocturn://handover');
  await expect(page.getByText('Nothing to hand over')).toBeVisible();
  await captureScreen(page, 'handover-empty');
  await failRequests(page, /^\/handover$/);
  await page.getByRole('tab', { name: '8 h' }).click();
  await expect(page.getByText('Couldn’t load the summary')).toBeVisible();
  await captureScreen(page, 'handover-error');
  await stallRequests(page, /^\/handover$/);
  await page.getByRole('tab', { name: '7 d' }).click();
  await captureScreen(page, 'handover-loading');
});

test('timeline states', async ({ server, openPhone }) => {
  const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [{}, {}, {}] });
  const [nonMemberId = '', failingId, stalledId] = ids;
  const api = await server.createApiClient(LEAD);
  await api.POST('/incidents/{id}/war-room', { params: { path: { id: nonMemberId } } });
  const page = await openPhone({ account: OPERATOR });
  await openLink(page, `nocturn://incidents/${nonMemberId}/timeline`);
  await expect(page.getByText('War room messages are left out')).toBeVisible();
  await captureScreen(page, 'timeline-non-member');
  await failRequests(page, /\/timeline$/);
  await openLink(page, `nocturn://incidents/${failingId}/timeline`);
  await expect(page.getByText('Couldn’t load the timeline')).toBeVisible();
  await captureScreen(page, 'timeline-error');
  await stallRequests(page, /\/timeline$/);
  await openLink(page, `nocturn://incidents/${stalledId}/timeline`);
  await captureScreen(page, 'timeline-loading');
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('handover', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openLink(page, 'nocturn://handover');
    await page.getByRole('tab', { name: '24 h' }).click();
    await expect(page.getByText('Median to resolve')).toBeVisible();
    await captureScreen(page, 'handover');
    await page.getByText(/^Resolved · /).scrollIntoViewIfNeeded();
    await captureScreen(page, 'handover-scrolled');
    await page.getByText('Median to resolve').scrollIntoViewIfNeeded();
    await page.context().setOffline(true);
    await page
      .getByText(/^Offline, as of/)
      .last()
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'handover-offline');
  });

  test('handover review', async ({ openPhone }) => {
    const page = await openPhone({ account: OPERATOR });
    await openLink(page, 'nocturn://handover');
    await page.getByRole('button', { name: 'Post to a chat' }).click();
    await page.getByRole('radio', { name: /Group/ }).first().click();
    await page.getByRole('button', { name: /^Send to/ }).click();
    await expect(page.getByText(/^Visible to/)).toBeVisible();
    await captureScreen(page, 'handover-review');
  });

  test('timeline', async ({ server, openPhone }) => {
    const api = await server.createApiClient(OPERATOR);
    const { data } = await api.GET('/incidents', {
      params: { query: { status: 'problem', text: 'pgdata db-prod-01' } },
    });
    const page = await openPhone({ account: OPERATOR });
    await openLink(page, `nocturn://incidents/${data?.items[0]?.id}/timeline`);
    await expect(page.getByText(/^Started as/)).toBeVisible();
    await captureScreen(page, 'timeline');
  });
});
