import { wrapText } from './wrapText';

test.each([
  ['CPU load', ['CPU load']],
  ['Free disk space in %', ['Free disk', 'space in %']],
  ['GigabitEthernet0/1 up', ['GigabitEth', 'ernet0/1', 'up']],
  ['ディスク使用率', ['ディスク使', '用率']],
])('wraps %s at 10 columns', (text, expectedLines) => {
  expect(wrapText(text, 10)).toEqual(expectedLines);
});
