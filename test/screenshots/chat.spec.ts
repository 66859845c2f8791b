import { randomUUID } from 'node:crypto';

import {
  attachFile,
  capturePhoto,
  createConversation,
  getComposer,
  getThread,
  getUserId,
  openConversation,
  openConversationById,
  postMessages,
  pressButton,
  sendText,
} from '../e2e/support/chat';
import { ADMIN, expect, LEAD, openLink, openTab, OPERATOR, test } from '../e2e/support/fixtures';
import { captureScreen, failRequests, stallRequests } from './capture';

const DISK_WAR_ROOM = 'db-prod-01 disk space';

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('list and new conversation', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openTab(page, 'Chats');
    await expect(page.getByText(DISK_WAR_ROOM)).toBeVisible();
    await captureScreen(page, 'chats');
    await page.getByLabel('Search conversations').fill('payments');
    await captureScreen(page, 'chats-no-match');
    await pressButton(page, 'Clear search');

    await pressButton(page, 'New conversation');
    await page.getByRole('checkbox', { name: 'Aiko Kimura' }).click();
    await page.getByRole('checkbox', { name: 'Priya Nair' }).click();
    await page.getByLabel('Group name').fill('Database migration');
    await captureScreen(page, 'chats-new-group');
  });

  test('war room', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openConversation(page, DISK_WAR_ROOM);
    await expect(page.getByText('2 of 5 acknowledged')).toBeVisible();
    await captureScreen(page, 'war-room');

    await page.getByText('2 of 5 acknowledged').click();
    await expect(page.getByRole('group', { name: 'Viewed' })).toBeVisible();
    await captureScreen(page, 'conversation-receipts');
    await pressButton(page, 'Close');
    // Playwright scrolls the thread when it retries a click that the closing sheet intercepts.
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await getThread(page).getByText('Replica is ready').click({ delay: 1000 });
    await captureScreen(page, 'conversation-message-menu');
    await pressButton(page, 'Close');

    await pressButton(page, 'Mention someone');
    await captureScreen(page, 'conversation-mentions');

    await page.context().setOffline(true);
    await sendText(page, 'Pausing the batch jobs first.');
    await expect(page.getByText(/^Offline, as of/).filter({ visible: true })).toBeVisible();
    await captureScreen(page, 'conversation-offline');
    await pressButton(page, 'Back');
    await captureScreen(page, 'chats-offline');
  });

  test('info and media', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openConversation(page, DISK_WAR_ROOM);
    await pressButton(page, 'Conversation info');
    await captureScreen(page, 'conversation-info');
    await pressButton(page, 'Media & files');
    await expect(page.getByRole('button', { name: 'Photo from Tomás Reyes' })).toBeVisible();
    await captureScreen(page, 'conversation-media');
    await pressButton(page, 'Photo from Tomás Reyes');
    await captureScreen(page, 'photo-viewer');
    await pressButton(page, 'Close');
    await page.getByRole('tab', { name: 'Voice notes' }).click();
    await captureScreen(page, 'conversation-media-voice-notes');
    await page.getByRole('tab', { name: 'Files' }).click();
    await captureScreen(page, 'conversation-media-empty');
    await page.context().setOffline(true);
    await page.getByRole('tab', { name: 'Photos' }).click();
    await captureScreen(page, 'conversation-media-offline');
  });

  test('cards and sharing', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openConversation(page, 'edge-rtr-02 link flap');
    await expect(page.getByText('Live', { exact: true }).filter({ visible: true })).toHaveCount(4);
    await captureScreen(page, 'conversation-cards');
    await pressButton(page, 'Back');

    await openConversation(page, 'checkout-api crash loop');
    await captureScreen(page, 'war-room-resolved');
    await pressButton(page, 'Back');

    await openConversation(page, 'Jonas Lindqvist');
    const chartCard = page.getByRole('button', { name: /^CPU utilization .*Live$/ });
    await expect(chartCard).toBeVisible();
    await captureScreen(page, 'conversation-chart-card');
    await chartCard.click();
    await pressButton(page, 'Live card');
    await page.getByRole('radio', { name: DISK_WAR_ROOM }).click();
    await captureScreen(page, 'share-to-conversation');
  });

  test('composer', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openConversation(page, 'Platform on-call');
    await pressButton(page, 'Record a voice note');
    await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
    await captureScreen(page, 'conversation-recording');
    await pressButton(page, 'Send voice note');

    await pressButton(page, 'Attach');
    await captureScreen(page, 'conversation-attach-menu');
    await pressButton(page, 'Close');
    await attachFile(page, 'Photo library', await capturePhoto(page));
    await attachFile(page, 'Document', {
      name: 'postgresql-2027-01-10.log',
      mimeType: 'text/plain',
      buffer: Buffer.alloc(3_000_000, 'log '),
    });
    await getComposer(page).fill('The archiver log from the last hour, and what the console showed when it stopped.');
    await captureScreen(page, 'conversation-attachments');

    await pressButton(page, 'Remove screen.png');
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.enable');
    await devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 150_000,
    });
    await pressButton(page, 'Send');
    await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
    await captureScreen(page, 'conversation-uploading');
    await pressButton(page, 'Cancel upload');
    await captureScreen(page, 'conversation-not-sent');
  });
});

test('empty states and a denied microphone', async ({ server, openPhone }) => {
  const page = await openPhone({ account: OPERATOR, storage: { 'preview.deniedPermission': 'microphone' } });
  await openTab(page, 'Chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await openConversationById(page, await createConversation(server, OPERATOR, LEAD));
  await captureScreen(page, 'conversation-empty');
  await pressButton(page, 'Record a voice note');
  await captureScreen(page, 'conversation-microphone-denied');
  await pressButton(page, 'Not now');

  await openLink(page, `nocturn://conversations/${randomUUID()}`);
  await expect(page.getByText('You’re not in this conversation')).toBeVisible();
  await captureScreen(page, 'conversation-no-access');
});

test('a message that was queued before a removal', async ({ server, openPhone }) => {
  const id = await createConversation(server, LEAD, OPERATOR, ADMIN);
  const page = await openPhone({ account: OPERATOR });
  await openConversation(page, 'On-call');
  await page.context().setOffline(true);
  await sendText(page, 'The replica is 40 minutes behind. Do not promote it yet.');
  const path = { id, userId: await getUserId(server, OPERATOR) };
  await (await server.createApiClient(LEAD)).DELETE('/conversations/{id}/members/{userId}', { params: { path } });
  await page.context().setOffline(false);
  await expect(page.getByText('You’re not in this conversation')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Not sent' })).toBeVisible();
  await captureScreen(page, 'chats-not-sent');
});

test('long and non-Latin names', async ({ server, openPhone }) => {
  const account = await server.control<typeof OPERATOR>('/members', {
    displayName: 'Александра-Екатерина Константинопольская',
  });
  const conversationId = await createConversation(server, account, OPERATOR, LEAD);
  await postMessages(server, account, await createConversation(server, account, OPERATOR), ['Я на связи']);
  await postMessages(server, account, conversationId, [
    ...Array.from({ length: 120 }, (_, index) => `Узел ${index + 1} перезапущен`),
    'データベースのレプリカが遅れています。フェイルオーバーは保留してください。',
    'تم حل المشكلة، شكرًا للجميع',
  ]);

  const page = await openPhone({ account: OPERATOR });
  await openTab(page, 'Chats');
  await expect(page.getByText('99+ unread')).toBeVisible();
  await captureScreen(page, 'chats-long-names');
  await openConversationById(page, conversationId);
  await captureScreen(page, 'conversation-long-names');
  await pressButton(page, 'Go to the newest message');
  await expect(getThread(page).getByText('تم حل المشكلة')).toBeInViewport();
  await captureScreen(page, 'conversation-non-latin');
});

test('unavailable cards', async ({ server, openPhone }) => {
  const createSource = async (sourceName: string) =>
    (await server.control<{ sourceId: string }>('/incidents', { sourceName, incidents: [{}] })).sourceId;
  const [visibleSourceId, hiddenSourceId] = [await createSource('Prometheus'), await createSource('Grafana')];
  const permissions = [{ key: 'view', allSources: false, sourceIds: [visibleSourceId] }];
  const account = await server.control<typeof OPERATOR>('/members', {
    displayName: 'Maximiliane Featherstonehaugh-Okonkwo',
    permissions,
  });
  const conversationId = await createConversation(server, LEAD, account, OPERATOR);
  const cards = [visibleSourceId, hiddenSourceId].map((sourceId) => ({
    kind: 'card' as const,
    cardRef: { type: 'incident' as const, sourceId, targetId: randomUUID() },
  }));
  await postMessages(server, LEAD, conversationId, [...cards, `https://logs.halden.example/${'a1b2c3d4'.repeat(12)}`]);

  const page = await openPhone({ account });
  await openConversationById(page, conversationId);
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'conversation-unavailable-cards');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(state, async ({ server, openPhone }) => {
    const page = await openPhone({
      account: OPERATOR,
      prepare: (phone) => interceptRequests(phone, /^\/conversations(.*\/messages)?$/),
    });
    await openTab(page, 'Chats');
    await captureScreen(page, `chats-${state}`);
    await openConversationById(page, await createConversation(server, OPERATOR, LEAD));
    await captureScreen(page, `conversation-${state}`);
    await pressButton(page, 'Conversation info');
    await pressButton(page, 'Media & files');
    await captureScreen(page, `conversation-media-${state}`);
  });
}
