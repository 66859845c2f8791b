import {
  createConversation,
  getComposer,
  getThread,
  openConversation,
  openConversationById,
  postMessages,
  pressButton,
  sendText,
} from './support/chat';
import { ADMIN, expect, LEAD, openLink, openTab, OPERATOR, test } from './support/fixtures';

const buildBodies = (count: number) => Array.from({ length: count }, (_, index) => `Update ${index + 1}`);

test('a call-out tracks who viewed and who confirmed it', async ({ server, openPhone }) => {
  const conversationId = await createConversation(server, LEAD, OPERATOR, ADMIN);
  const lead = await openPhone({ account: LEAD });
  const operator = await openPhone({ account: OPERATOR });
  await openConversationById(lead, conversationId);

  await pressButton(lead, 'Mention someone');
  await lead.getByRole('button', { name: '@team' }).click();
  await getComposer(lead).pressSequentially('failing over');
  await pressButton(lead, 'Send');
  await openTab(operator, 'Chats');
  await expect(operator.getByRole('img', { name: '1 unread, 1 mention' })).toBeVisible();
  await openConversation(operator, 'On-call');
  await expect(getThread(operator).getByText('@team failing over')).toBeVisible();
  await expect(lead.getByText('1 viewed')).toBeVisible();
  await pressButton(operator, 'Confirm “Acknowledged”');

  await lead.getByText('1 of 2 acknowledged').click();
  await expect(lead.getByRole('group', { name: 'Acknowledged' })).toContainText('Tomás Reyes');
  await expect(lead.getByRole('group', { name: 'Not delivered yet' })).toContainText('Maya Okafor');
});

test('a group is created, renamed and closed to a removed member', async ({ openPhone }) => {
  const lead = await openPhone({ account: LEAD });
  const operator = await openPhone({ account: OPERATOR });
  await openTab(lead, 'Chats');
  await pressButton(lead, 'New conversation');
  await lead.getByRole('checkbox', { name: 'Tomás Reyes' }).click();
  await lead.getByRole('checkbox', { name: 'Aiko Kimura' }).click();
  await lead.getByLabel('Group name').fill('Nights');
  await pressButton(lead, 'Create group of 3');
  await openConversation(operator, 'Nights');

  await pressButton(lead, 'Conversation info');
  await pressButton(lead, 'Rename');
  await lead.getByRole('textbox', { name: 'Name' }).fill('Night shift');
  await pressButton(lead, 'Save');
  await expect(operator.getByRole('heading', { name: 'Night shift' })).toBeVisible();

  await pressButton(lead, 'Remove Tomás Reyes');
  await pressButton(lead, 'Remove');
  await expect(operator.getByText('You’re not in this conversation')).toBeVisible();

  await pressButton(lead, 'Leave group');
  await pressButton(lead, 'Leave');
  await expect(lead.getByText('No chats yet')).toBeVisible();
});

test('a deleted message disappears for the other member', async ({ server, openPhone }) => {
  const conversationId = await createConversation(server, LEAD, OPERATOR);
  const lead = await openPhone({ account: LEAD });
  const operator = await openPhone({ account: OPERATOR });
  for (const page of [lead, operator]) await openConversationById(page, conversationId);
  await sendText(lead, 'Wrong chat');
  await expect(getThread(lead).getByText(/· Read$/)).toBeVisible();

  await getThread(lead).getByText('Wrong chat').click({ delay: 1000 });
  await pressButton(lead, 'Delete message');
  await pressButton(lead, 'Delete');

  await expect(getThread(operator).getByText('Message deleted')).toBeVisible();
  await expect(operator.getByText('Wrong chat')).toHaveCount(0);
});

test('a conversation opens at its first unread message, also more than a page back', async ({ server, openPhone }) => {
  const conversationId = await createConversation(server, LEAD, OPERATOR);
  await postMessages(server, LEAD, conversationId, buildBodies(70));
  const page = await openPhone({ account: OPERATOR });

  await openConversation(page, 'Priya Nair');

  await expect(page.getByText('New messages')).toBeInViewport();
  await pressButton(page, 'Go to the newest message');
  await expect(getThread(page).getByText('Update 70')).toBeInViewport();
  await pressButton(page, 'Back');
  await expect(page.getByText('All caught up')).toBeVisible();
});

test('scrolling up loads the whole history', async ({ server, openPhone }) => {
  const conversationId = await createConversation(server, LEAD, OPERATOR);
  await postMessages(server, LEAD, conversationId, buildBodies(130));
  const page = await openPhone({ account: LEAD });
  await openConversationById(page, conversationId);
  await getThread(page).getByText('Update 130').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getThread(page).getByText('Update 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('an incident is shared as a live card', async ({ server, openPhone }) => {
    const { ids } = await server.control<{ ids: string[] }>('/incidents', { incidents: [{ name: 'Queue is stuck' }] });
    const page = await openPhone({ account: ADMIN });
    await openTab(page, 'Chats');
    await openLink(page, `nocturn://incidents/${ids[0]}`);

    await page.getByRole('button', { name: /^Share/ }).click();
    await page.getByRole('radio', { name: 'Platform on-call' }).click();
    await pressButton(page, 'Send to Platform on-call');
    const card = getThread(page).getByRole('button', { name: /^Queue is stuck .*Live$/ });
    await expect(card).toBeVisible();

    await server.control(`/incidents/${ids[0]}/resolve`, {});
    await expect(card).toContainText('Resolved');
  });

  test('a chart card opens the chart, which is shared back as an image', async ({ openPhone }) => {
    const page = await openPhone({ account: ADMIN });
    await openConversation(page, 'Jonas Lindqvist');
    await page.getByRole('button', { name: /^CPU utilization .*Live$/ }).click();

    await pressButton(page, 'Image');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /conversation/i })
      .click();
    await page.getByRole('radio', { name: 'Aiko Kimura' }).click();
    await pressButton(page, 'Send to Aiko Kimura');

    await expect(page.getByRole('button', { name: 'Photo from Maya Okafor' })).toBeVisible();
  });
});
