import { formatPreciseDuration } from './formatPreciseDuration';

test.each([
  [-5, '0 s'],
  [14 * 60 + 30, '14 min'],
  [3600 + 59, '1 h'],
  [3600 + 55 * 60, '1 h 55 min'],
  [86_400 + 59 * 60, '1 d'],
  [86_400 + 23 * 3600, '1 d 23 h'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatPreciseDuration(seconds * 1000)).toBe(expected);
});
