import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TIMELINE = { name: 'Timeline Disk', type: 'markdown', content: '# Größe' } as const;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

test('shares a PNG as its decoded bytes', async () => {
  await createDeviceFileSharing().shareFile({ name: 'CPU', type: 'png', content: 'iVBORw==' });

  expect([...(await getSharedFile().bytes())]).toEqual(PNG_SIGNATURE);
});

test('gives both platforms the type of the file', async () => {
  await createDeviceFileSharing().shareFile(TIMELINE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Timeline-Disk\.md$/), {
    mimeType: 'text/markdown',
    UTI: 'net.daringfireball.markdown',
    dialogTitle: 'Timeline Disk',
  });
});

test('replaces an earlier file of the same name', async () => {
  const fileSharing = createDeviceFileSharing();
  await fileSharing.shareFile({ ...TIMELINE, content: '# With war room messages' });

  await fileSharing.shareFile(TIMELINE);

  expect(await getSharedFile().text()).toBe('# Größe');
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  await expect(createDeviceFileSharing().shareFile(TIMELINE)).rejects.toThrow('No activity');
});

test('erases the files that an earlier launch shared', async () => {
  await createDeviceFileSharing().shareFile(TIMELINE);

  await createDeviceFileSharing().eraseFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('erasing without shared files keeps the rest of the cache', async () => {
  const otherDirectory = new Directory(Paths.cache, 'other');
  otherDirectory.create({ intermediates: true });
  await createDeviceFileSharing().eraseFiles();

  await createDeviceFileSharing().eraseFiles();

  expect(otherDirectory.exists).toBe(true);
});
