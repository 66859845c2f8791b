import { listRunbookLinks } from './runbookLinks';

test('adds the web addresses of the description to the links, each once', () => {
  const links = [{ title: 'Runbook', url: 'https://wiki.example/disk' }];
  const description = 'See https://wiki.example/disk and (https://wiki.example/wal).';

  expect(listRunbookLinks({ links, description }).map(({ url }) => url)).toEqual([
    'https://wiki.example/disk',
    'https://wiki.example/wal',
  ]);
});

test('takes no host name, script name or other scheme for a link', () => {
  expect(listRunbookLinks({ links: [], description: 'Run clean.sh on db.example.com, see file:///etc/motd' })).toEqual(
    [],
  );
});
