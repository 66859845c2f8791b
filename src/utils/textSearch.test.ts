import { matchesSearch } from './textSearch';

test.each([
  ['tomas', 'Tomás Reyes'],
  [' REYES ', 'Tomás Reyes'],
  ['екатерина', 'Екатерина Орлова'],
  ['', 'Aiko Kimura'],
])('%j matches %j', (searchText, field) => {
  expect(matchesSearch(searchText, field)).toBe(true);
});

test('a term that no field contains does not match', () => {
  expect(matchesSearch('priya', 'Tomás Reyes', 'tomas@acme.test')).toBe(false);
});
