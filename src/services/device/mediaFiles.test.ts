import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FileRef } from '../media';
import { deviceMediaFiles, importOutgoingFile } from './mediaFiles';
import { deviceMediaPickers } from './mediaPickers';

// expo-file-system runs on its own in-memory mock, which jest-expo loads.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

const CONTENT = new Uint8Array([1, 2, 3]);

function createTemporaryFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write(CONTENT);
  return file;
}

async function writeCacheFile(name: string): Promise<File> {
  const fileRef: FileRef = { area: 'cache', id: 'attachment-1', name };
  await deviceMediaFiles.writeFile(fileRef, CONTENT);
  return new File(deviceMediaFiles.findUri(fileRef)!);
}

afterEach(() => deviceMediaFiles.eraseFiles());

test.each([
  ['report 100% #2?.pdf', 'report_100_2_.pdf'],
  ['logs/app.log', 'logs_app.log'],
  ['रिपोर्ट.pdf', 'रिपोर्ट.pdf'],
])('stores "%s" as "%s"', async (name, expectedName) => {
  expect((await writeCacheFile(name)).name).toBe(expectedName);
});

test('shortens a long name to 255 bytes and keeps its extension', async () => {
  const { name } = await writeCacheFile(`${'𠮷'.repeat(200)}.jpeg`);

  expect(name).toMatch(/^𠮷+\.jpeg$/u);
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
});

test('the cached copy outlives the outgoing file', async () => {
  const outgoingFile = await importOutgoingFile(createTemporaryFile('note.m4a').uri, 'Voice note.m4a');
  const cacheFile: FileRef = { area: 'cache', id: 'attachment-1', name: outgoingFile.name };

  await deviceMediaFiles.copyFile(outgoingFile, cacheFile);
  deviceMediaFiles.deleteFile(outgoingFile);

  expect(deviceMediaFiles.findUri(outgoingFile)).toBeNull();
  expect(await new File(deviceMediaFiles.findUri(cacheFile)!).bytes()).toEqual(CONTENT);
});

test('eraseFiles erases outgoing and cached files', async () => {
  const outgoingFile = await importOutgoingFile(createTemporaryFile('notes.txt').uri, 'notes.txt');
  const cacheFile = await writeCacheFile('notes.txt');

  deviceMediaFiles.eraseFiles();

  expect(deviceMediaFiles.findUri(outgoingFile)).toBeNull();
  expect(cacheFile.exists).toBe(false);
});

test('a picked document moves out of the cache directory, which the system can evict', async () => {
  const pickedFile = createTemporaryFile('picked.pdf');
  const assets = [{ uri: pickedFile.uri, name: 'Runbook.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const [file] = await deviceMediaPickers.pickDocuments();

  expect(file).toMatchObject({ name: 'Runbook.pdf', sizeBytes: CONTENT.length });
  expect(deviceMediaFiles.findUri(file!)).toContain(Paths.document.uri);
  expect(pickedFile.exists).toBe(false);
});

test('a dismissed picker returns no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceMediaPickers.pickPhotos()).toEqual([]);
});
