import { buildMember } from '../../../../test/buildChat';
import { findMentionQuery, findMentions } from './mentions';

const members = [
  buildMember('tomas', 'Tomás Reyes'),
  buildMember('ana-1', 'Ana Silva'),
  buildMember('ana-2', 'Ana Berg'),
  buildMember('kim', '김민수'),
  buildMember('kang', '강민서'),
  buildMember('li-1', 'Li Wei'),
  buildMember('li-2', 'Li Wei'),
];

test.each([
  ['a first name', '@Tomás, look', ['tomas']],
  ['another case and no accent', 'ping @TOMAS', ['tomas']],
  ['a full name when the first name is shared', '@Ana Berg and @Ana', ['ana-2']],
  ['the team', '🔥 @team!', [undefined]],
  ['nothing in an e-mail address', 'ops@team.example', []],
  ['one of two Korean names with the same initial sounds', '@강민서', ['kang']],
  ['every member with the same full name', '@Li Wei', ['li-1', 'li-2']],
  ['nothing in a longer word', '@teammate @Tomásek @team-db', []],
  ['nothing in a URL', 'https://social.example/@team', []],
])('findMentions finds %s', (_, text, expectedUserIds) => {
  expect(findMentions(text, members).map(({ userId }) => userId)).toStrictEqual(expectedUserIds);
});

test('findMentionQuery reads the word before the cursor', () => {
  expect(findMentionQuery('Hi @To, all', 6)).toEqual({ start: 3, query: 'To' });
});

test('findMentionQuery reads a name with vowel signs', () => {
  expect(findMentionQuery('@प्रिया', 7)).toEqual({ start: 0, query: 'प्रिया' });
});

test('findMentionQuery ignores an e-mail address', () => {
  expect(findMentionQuery('ops@ha', 6)).toBeUndefined();
});
