import { screen } from '@testing-library/react-native';

import type { Schemas } from '../src/api';
import { chatRoutes } from '../src/features/chat/routes';
import type { Conversation, Message } from '../src/features/chat/types';
import { buildConversation, buildMessage } from './buildChat';
import { CURRENT_USER_ID } from './buildCurrentUser';
import { http } from './InMemoryServer';
import { renderScreen, type RenderOptions } from './render';

interface ChatOptions extends RenderOptions {
  conversation?: Conversation;
  /** The server's messages, oldest first. A test can append to them. */
  messages?: Message[];
}

export function createChatHandlers(conversation: Conversation, messages: Message[]) {
  const getConversation = () => ({ ...conversation, lastMessage: messages.at(-1) });
  return [
    http.get('/conversations', ({ response }) =>
      response(200).json({ items: [getConversation()], nextCursor: null, unreadCount: conversation.unreadCount }),
    ),
    http.get('/conversations/{id}', ({ response }) => response(200).json(getConversation())),
    http.get('/conversations/{id}/messages', ({ response }) =>
      response(200).json({ items: [...messages].reverse(), nextCursor: null }),
    ),
    http.get('/messages/{id}/changes', ({ params, response }) => {
      const endIndex = messages.findIndex(({ id }) => id === params.id) + 1;
      const updatedItems = messages.slice(0, endIndex).filter(({ deleted }) => deleted);
      return response(200).json({ items: messages.slice(endIndex), updatedItems, nextCursor: null });
    }),
  ];
}

/** Opens a conversation on a server that stores what the app sends. */
export async function renderConversation(options: ChatOptions = {}) {
  const { conversation = buildConversation(), messages = [], handlers = [], features = [] } = options;
  const app = await renderScreen(
    'Conversation',
    { conversationId: conversation.id },
    {
      ...options,
      features: [chatRoutes, ...features],
      handlers: [...handlers, ...createChatHandlers(conversation, messages)],
    },
  );
  const sentCommands: Schemas['MessageSendCommand'][] = [];
  app.socketServer.handleRequest('message.send', (command: Schemas['MessageSendCommand']) => {
    const message = buildMessage(messages.length + 1, { body: '', ...command, senderId: CURRENT_USER_ID });
    sentCommands.push(command);
    messages.push(message);
    return message;
  });
  await screen.findByRole('button', { name: 'Conversation info' });
  await app.socketServer.waitForConnection();
  return { ...app, messages, sentCommands };
}
