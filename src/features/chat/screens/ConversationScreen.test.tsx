import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildConversation,
  buildMember,
  buildMessage,
  CONVERSATION_ID,
  PRIYA_ID,
  TOMAS_ID,
} from '../../../../test/buildChat';
import { CURRENT_USER_ID } from '../../../../test/buildCurrentUser';
import { createProblemResponse, http } from '../../../../test/InMemoryServer';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderConversation } from '../../../../test/renderConversation';
import { ApiError } from '../../../api';

const typeMessage = (text: string) => fillField('Message', text);

async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send');
}

describe('sending', () => {
  test('queues messages offline, then sends each once and in order', async () => {
    const app = await renderConversation();
    app.setOnline(false);
    await sendMessage('First');
    await sendMessage('Second');
    await waitFor(() => expect(screen.getAllByText('Pending').length).toBe(2));

    app.setOnline(true);

    await waitFor(() => expect(screen.getAllByText(/· Sent$/).length).toBe(2));
    expect(app.sentCommands.map(({ body }) => body)).toEqual(['First', 'Second']);
  });

  test('keeps a refused message with its reason', async () => {
    const app = await renderConversation();
    app.socketServer.handleRequest('message.send', () => {
      throw new ApiError({ status: 403, code: 'forbidden', title: 'Forbidden', detail: 'Not allowed here.' });
    });

    await sendMessage('Hello');

    expect(await screen.findByText('Not allowed here.')).toBeOnTheScreen();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test('keeps a message to a conversation that the user was removed from on the Chats tab', async () => {
    const emptyListHandler = http.get('/conversations', ({ response }) =>
      response(200).json({ items: [], nextCursor: null, unreadCount: 0 }),
    );
    const app = await renderConversation({ handlers: [emptyListHandler] });
    app.socketServer.handleRequest('message.send', () => {
      throw new ApiError({ status: 404, code: 'not_found', title: 'Not found', detail: 'Gone.' });
    });
    await sendMessage('Hello');
    await screen.findByText('You’re no longer in that conversation.');

    app.openLink('nocturn://chats');

    expect(await screen.findByRole('heading', { name: 'Not sent' })).toBeOnTheScreen();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test('keeps the draft across a restart', async () => {
    const app = await renderConversation();
    await typeMessage('Half a thought');

    app.restartApp();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('refuses a message over the limit without cutting it', async () => {
    await renderConversation();

    await typeMessage('a'.repeat(4002));

    expect(await screen.findByText('Too long by 2 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('completes a mention and sends the member’s id', async () => {
    const app = await renderConversation();
    await typeMessage('Over to @tom');

    await pressButton(/Tomás Reyes/);
    await pressButton('Send');

    await waitFor(() => expect(app.sentCommands).toMatchObject([{ body: 'Over to @Tomás', mentions: [TOMAS_ID] }]));
  });

  test.each([
    [['call_team' as const], true],
    [[], false],
  ])('with the permissions %j, sends @team with teamCall %s', async (permissions, teamCall) => {
    const app = await renderConversation({ permissions });

    await sendMessage('@team failover now');

    await waitFor(() => expect(app.sentCommands).toMatchObject([{ teamCall }]));
  });
});

describe('receiving', () => {
  test('resumes after a reconnect with the missed messages and deletions', async () => {
    const app = await renderConversation({ messages: [buildMessage(1)] });
    await screen.findByText('Message 1');
    app.setOnline(false);
    app.messages.splice(0, 1, buildMessage(1, { deleted: true, body: '' }), buildMessage(2));

    app.setOnline(true);

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  });

  test('fetches the predecessor of a message that arrives out of order', async () => {
    const app = await renderConversation({ messages: [buildMessage(1)] });
    await screen.findByText('Message 1');
    app.messages.push(buildMessage(2), buildMessage(3));

    await app.socketServer.emit('message.new', buildMessage(3));

    await screen.findByText('Message 3');
    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  test('marks where the unread messages start', async () => {
    const members = [buildMember(CURRENT_USER_ID, 'Ada Novak', { readSequence: 1 })];

    await renderConversation({
      conversation: buildConversation({ members }),
      messages: [buildMessage(1), buildMessage(2)],
    });

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });

  test('shows who is typing', async () => {
    const app = await renderConversation();

    await app.socketServer.emit('typing', { conversationId: CONVERSATION_ID, userId: PRIYA_ID });

    expect(await screen.findByText('Priya is typing…')).toBeOnTheScreen();
  });

  test('hides the messages once the user is removed', async () => {
    const app = await renderConversation({ messages: [buildMessage(1)] });
    await screen.findByText('Message 1');
    app.server.addHandlers(
      http.get('/conversations/{id}', ({ response }) =>
        response.untyped(createProblemResponse(404, 'not_found', 'Gone.')),
      ),
    );

    await app.socketServer.emit('conversation.update', { conversationId: CONVERSATION_ID });

    await screen.findByText('You’re not in this conversation');
    expect(screen.queryByText('Message 1')).toBeNull();
  });
});

describe('call-outs', () => {
  const callOut = buildMessage(1, { body: '@team ready?', teamCall: true });

  test('counts a confirmation as it arrives', async () => {
    const app = await renderConversation({ messages: [callOut] });
    await screen.findByText('0 of 2 acknowledged');
    const receipt = { conversationId: CONVERSATION_ID, messageId: callOut.id, sequence: 1, at: callOut.sentAt };

    await app.socketServer.emit('receipt.update', { ...receipt, userId: TOMAS_ID, state: 'acknowledged' });

    expect(await screen.findByText('1 of 2 acknowledged')).toBeOnTheScreen();
  });

  test('queues a confirmation while offline', async () => {
    const app = await renderConversation({ messages: [callOut] });
    await screen.findByText('0 of 2 acknowledged');
    app.setOnline(false);

    await pressButton('Confirm “Acknowledged”');

    expect(await screen.findByText('Confirmation pending')).toBeOnTheScreen();
  });
});

test('names the member who confirmed a mention', async () => {
  await renderConversation({ messages: [buildMessage(1, { mentions: [TOMAS_ID], acknowledgedBy: [TOMAS_ID] })] });

  expect(await screen.findByText('Acknowledged by Tomás')).toBeOnTheScreen();
});

test('opens the menu on a press anywhere on a message', async () => {
  await renderConversation({ messages: [buildMessage(1)] });

  fireEvent.press(await screen.findByText('Message 1'));

  expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
});

test('offers no deletion of another member’s message', async () => {
  await renderConversation({ messages: [buildMessage(1)] });

  fireEvent(await screen.findByText('Message 1'), 'longPress');

  await screen.findByRole('button', { name: 'Copy text' });
  expect(screen.queryByRole('button', { name: 'Delete message' })).toBeNull();
});
