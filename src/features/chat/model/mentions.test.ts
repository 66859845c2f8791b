import { buildMember } from '../../../../test/buildChat';
import { findMentionQuery, findMentions } from './mentions';

const members = [
  buildMember('tomas', 'Tomás Reyes'),
  buildMember('ana-1', 'Ana Silva'),
  buildMember('ana-2', 'Ana Berg'),
];

test.each([
  ['a first name', '@Tomás, look', ['tomas']],
  ['another case and no accent', 'ping @TOMAS', ['tomas']],
  ['a full name when the first name is shared', '@Ana Berg and @Ana', ['ana-2']],
  ['the team', '🔥 @team!', [undefined]],
  ['nothing in an e-mail address', 'ops@team.example', []],
  ['nothing in a longer word', '@teammate @Tomásek', []],
])('findMentions finds %s', (_, text, expectedUserIds) => {
  expect(findMentions(text, members).map(({ userId }) => userId)).toStrictEqual(expectedUserIds);
});

test('findMentionQuery reads the word before the cursor', () => {
  expect(findMentionQuery('Hi @To, all', 6)).toEqual({ start: 3, query: 'To' });
});

test('findMentionQuery ignores an e-mail address', () => {
  expect(findMentionQuery('ops@ha', 6)).toBeUndefined();
});
