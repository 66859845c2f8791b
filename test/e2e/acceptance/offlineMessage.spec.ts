import { createConversation, getThread, openConversation, openConversationById, sendText } from '../support/chat';
import { expect, LEAD, OPERATOR, test } from '../support/fixtures';

test('a message written in airplane mode is pending, and is delivered after the reconnect', async ({
  server,
  openPhone,
}) => {
  const conversationId = await createConversation(server, LEAD, OPERATOR);
  const sender = await openPhone({ account: LEAD });
  const recipient = await openPhone({ account: OPERATOR });
  await openConversationById(sender, conversationId);
  await expect(sender.getByText('No messages yet')).toBeVisible();

  await sender.context().setOffline(true);
  await expect(sender.getByText(/^Offline, as of/).filter({ visible: true })).toBeVisible();
  await sendText(sender, 'Are you up?');
  await sendText(sender, 'db-01 is down');
  await expect(getThread(sender).getByText('Pending')).toHaveCount(2);

  await sender.context().setOffline(false);
  await expect(getThread(sender).getByText(/· Delivered$/)).toHaveCount(2);

  await openConversation(recipient, 'Priya Nair');
  // The list is inverted, so the newest message comes first.
  await expect(getThread(recipient).getByText(/Are you up|db-01/)).toHaveText(['db-01 is down', 'Are you up?']);
  await expect(getThread(sender).getByText(/· Read$/)).toHaveCount(2);
});
