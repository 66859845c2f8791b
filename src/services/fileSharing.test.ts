import { getSharedFileName } from './fileSharing';

test.each([
  ['/pgdata: Disk space (used > 90%), São-01', 'pgdata-Disk-space-used-90-São-01.png'],
  ['डिस्क उपयोग', 'डिस्क-उपयोग.png'],
  ['../..', 'nocturn.png'],
  ['x'.repeat(300), `${'x'.repeat(60)}.png`],
])('turns the name %s into a safe file name', (name, expected) => {
  expect(getSharedFileName({ name, type: 'png', content: '' })).toBe(expected);
});
