import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { deviceMediaFiles } from './mediaFiles';
import { deviceMediaPickers } from './mediaPickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

function createPickedFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write('abc');
  return file;
}

afterEach(() => deviceMediaFiles.eraseFiles());

test('a picked document moves out of the cache directory, which the system can evict', async () => {
  const pickedFile = createPickedFile('picked.pdf');
  const assets = [{ uri: pickedFile.uri, name: 'Runbook.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const [file] = await deviceMediaPickers.pickDocuments();

  expect(file).toMatchObject({ name: 'Runbook.pdf', sizeBytes: 3 });
  expect(deviceMediaFiles.findUri(file!)).toContain(Paths.document.uri);
  expect(pickedFile.exists).toBe(false);
});

test('a photo keeps its extension and dimensions', async () => {
  const assets = [{ uri: createPickedFile('8F2A.jpeg').uri, width: 400, height: 300 }];
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });

  expect(await deviceMediaPickers.takePhoto()).toMatchObject([
    { file: { name: 'Photo.jpeg' }, width: 400, height: 300 },
  ]);
});

test('a dismissed picker returns no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceMediaPickers.pickPhotos()).toEqual([]);
});
