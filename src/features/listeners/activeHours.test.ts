import { activeHoursSchema, formatActiveHours, parseMinuteOfDay } from './activeHours';

test.each([
  ['9', 540],
  [' 09:30 ', 570],
  ['930', 570],
  ['21.05', 1265],
  ['9:30 PM', 1290],
  ['12 am', 0],
  ['24:00', 0],
  ['24:01', undefined],
  ['13 pm', undefined],
  ['9:75', undefined],
  ['', undefined],
])('parseMinuteOfDay(%j) is %s', (text, expected) => {
  expect(parseMinuteOfDay(text)).toBe(expected);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri 22:00–06:00'],
  [[0, 6], 'Sat, Sun 22:00–06:00'],
  [[5, 1, 3], 'Mon, Wed, Fri 22:00–06:00'],
  [[0, 1, 2, 3, 4, 5, 6], 'Daily 22:00–06:00'],
])('formats the weekdays %j', (weekdays, expected) => {
  expect(formatActiveHours({ weekdays, startMinute: 1320, endMinute: 360, timeZone: 'UTC' })).toBe(expected);
});

test.each([
  [' america/new york ', 'America/New_York'],
  ['+01:00', undefined],
  ['Oslo', undefined],
])('reads the time zone %j as %s', (timeZone, expected) => {
  const result = activeHoursSchema.safeParse({ weekdays: [1], startMinute: '9', endMinute: '17', timeZone });

  expect(result.data?.timeZone).toBe(expected);
});
