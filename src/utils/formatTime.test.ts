import { formatDateTime, formatDuration, formatTimeAgo, formatTimestamp } from './formatTime';

const NOW = new Date(2026, 0, 10, 3, 12);

test.each([
  [-5000, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_599_999, '59 min'],
  [86_399_999, '23 h'],
  [41 * 86_400_000, '41 d'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [new Date(2026, 0, 10, 0, 5), 'Today, 00:05'],
  [new Date(2026, 0, 9, 23, 59), 'Yesterday, 23:59'],
  [new Date(2026, 0, 4, 14, 0), '4 Jan, 14:00'],
  [new Date(2025, 11, 31, 14, 0), '31 Dec 2025, 14:00'],
])('formats %s as %s', (time, expected) => {
  expect(formatDateTime(time, NOW)).toBe(expected);
});

test('a timestamp of the current day omits the day', () => {
  expect(formatTimestamp(new Date(2026, 0, 10, 2, 58), NOW)).toBe('02:58');
});

test('a time ahead of the device clock is "just now"', () => {
  expect(formatTimeAgo(NOW.getTime() + 30_000, NOW)).toBe('just now');
});
