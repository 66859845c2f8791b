import { screen } from '@testing-library/react-native';

import { buildConversation } from '../../../../test/buildChat';
import { http } from '../../../../test/InMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { chatRoutes } from '../routes';

test('offers the conversations of the next page', async () => {
  const olderConversation = buildConversation({ id: crypto.randomUUID(), title: 'Storage vendors' });
  const listHandler = http.get('/conversations', ({ query, response }) =>
    query.has('cursor')
      ? response(200).json({ items: [olderConversation], nextCursor: null, unreadCount: 0 })
      : response(200).json({ items: [buildConversation()], nextCursor: 'page-2', unreadCount: 0 }),
  );
  await renderScreen('ShareToConversation', { text: 'Handover' }, { features: [chatRoutes], handlers: [listHandler] });

  await pressButton('Show older conversations');

  expect(await screen.findByRole('radio', { name: /Storage vendors/ })).toBeOnTheScreen();
});
