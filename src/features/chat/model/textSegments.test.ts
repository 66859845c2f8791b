import { buildConversation, buildMessage, TOMAS_ID } from '../../../../test/buildChat';
import { splitText } from './textSegments';

const { members } = buildConversation();

test('separates links and mentions from text', () => {
  const message = buildMessage(1, { body: '@Tomás see https://wiki.example/db.', mentions: [TOMAS_ID] });

  expect(splitText(message, members)).toEqual([
    { text: '@Tomás', isMention: true },
    { text: ' see ' },
    { text: 'https://wiki.example/db', href: 'https://wiki.example/db' },
    { text: '.' },
  ]);
});

test('links an app address', () => {
  const body = 'nocturn://incidents/42';

  expect(splitText(buildMessage(1, { body }), members)).toEqual([{ text: body, href: body }]);
});

test.each(['@team without the permission', 'run deploy.sh', 'file:///etc/hosts'])('leaves "%s" as text', (body) => {
  expect(splitText(buildMessage(1, { body }), members)).toEqual([{ text: body }]);
});
