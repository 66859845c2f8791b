import { screen, waitFor } from '@testing-library/react-native';

import { buildConversation, buildMessage, PRIYA_ID, TOMAS_ID } from '../../../../test/buildChat';
import { http } from '../../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render';
import { createChatHandlers } from '../../../../test/renderConversation';
import { chatRoutes } from '../routes';
import type { Conversation } from '../types';

const colleagues = [
  { id: PRIYA_ID, displayName: 'Priya Nair', email: 'priya@acme.test', role: 'lead' as const, teamIds: [] },
  { id: TOMAS_ID, displayName: 'Tomás Reyes', email: 'tomas@acme.test', role: 'operator' as const, teamIds: [] },
];

function renderChats(conversation: Conversation = buildConversation()) {
  const handlers = [
    ...createChatHandlers(conversation, [buildMessage(1)]),
    http.get('/colleagues', ({ response }) => response(200).json({ items: colleagues, nextCursor: null })),
  ];
  return renderApp({ features: [chatRoutes], handlers });
}

test('shows unread and mention counts', async () => {
  await renderChats(buildConversation({ unreadCount: 3, mentionCount: 1 }));

  expect(await screen.findByLabelText('3 unread, 1 mention')).toBeOnTheScreen();
});

test('reports a message as delivered, not read, while its conversation is closed', async () => {
  const { socketServer } = await renderChats(buildConversation({ unreadCount: 1 }));

  await waitFor(() =>
    expect(socketServer.receivedFrames).toContainEqual({ type: 'receipt.delivered', data: { messageId: 'message-1' } }),
  );
  expect(socketServer.receivedFrames.map(({ type }) => type)).not.toContain('receipt.read');
});

test.each([
  [' TOMAS ', 'Platform on-call'],
  ['payments', 'No matching conversations'],
])('a search for "%s" shows "%s"', async (searchText, expectedText) => {
  await renderChats();
  await screen.findByText('Platform on-call');

  await fillField('Search conversations', searchText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('asks for a name before it creates a group', async () => {
  const app = await renderChats();
  await pressButton('New conversation');
  await pressControl('checkbox', /Priya Nair/);
  await pressControl('checkbox', /Tomás Reyes/);

  await pressButton('Create group of 3');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(app.server.getRequests('POST', '/conversations')).toHaveLength(0);
});
