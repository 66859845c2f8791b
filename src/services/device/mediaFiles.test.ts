import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ByteStream, FileRef } from '../media';
import { deviceMediaFiles, importOutgoingFile } from './mediaFiles';

// expo-file-system runs on its own in-memory mock, which jest-expo loads.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = new Uint8Array([1, 2, 3]);
const CACHE_FILE: FileRef = { area: 'cache', id: 'attachment-1', name: 'notes.pdf' };

function createTemporaryFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write(CONTENT);
  return file;
}

async function writeCacheFile(name: string): Promise<File> {
  const fileRef = { ...CACHE_FILE, name };
  await deviceMediaFiles.writeFile(fileRef, CONTENT);
  return new File(deviceMediaFiles.findUri(fileRef)!);
}

/** Returns a stream of CONTENT, one byte per chunk, that ends with `error` if there is one. */
function createStream(error?: Error): ByteStream {
  const bytes = [...CONTENT];
  return new ReadableStream({
    pull(controller) {
      if (bytes.length > 0) controller.enqueue(new Uint8Array(bytes.splice(0, 1)));
      else if (error) controller.error(error);
      else controller.close();
    },
  });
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

  await deviceMediaFiles.copyFile(outgoingFile, CACHE_FILE);
  deviceMediaFiles.deleteFile(outgoingFile);

  expect(deviceMediaFiles.findUri(outgoingFile)).toBeNull();
  expect(await new File(deviceMediaFiles.findUri(CACHE_FILE)!).bytes()).toEqual(CONTENT);
});

test('eraseFiles erases outgoing and cached files', async () => {
  const outgoingFile = await importOutgoingFile(createTemporaryFile('notes.txt').uri, 'notes.txt');
  const cacheFile = await writeCacheFile('notes.txt');

  deviceMediaFiles.eraseFiles();

  expect(deviceMediaFiles.findUri(outgoingFile)).toBeNull();
  expect(cacheFile.exists).toBe(false);
});

test('two concurrent streams into one file leave it intact', async () => {
  await Promise.all([createStream(), createStream()].map((stream) => deviceMediaFiles.writeFile(CACHE_FILE, stream)));

  expect(await new File(deviceMediaFiles.findUri(CACHE_FILE)!).bytes()).toEqual(CONTENT);
});

test('a stream that fails leaves no file', async () => {
  const error = new Error('Connection reset');

  await expect(deviceMediaFiles.writeFile(CACHE_FILE, createStream(error))).rejects.toBe(error);

  expect(new Directory(Paths.cache, 'attachments', CACHE_FILE.id).list()).toEqual([]);
});

test('uploads in a foreground session and reports the progress as a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, body: '{}', headers: {} });
  const request = { url: 'https://nocturn.test', headers: {}, signal: new AbortController().signal };
  const onProgress = jest.fn();

  await deviceMediaFiles.uploadFile({ ...request, file: CACHE_FILE, onProgress });
  const options = upload.mock.lastCall?.[1];
  options?.onProgress?.({ bytesSent: 1, totalBytes: 4 });

  expect(options).toMatchObject({ sessionType: 'foreground', signal: request.signal });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('opens a file under its name and content type', async () => {
  const file = await writeCacheFile(CACHE_FILE.name);

  await deviceMediaFiles.openFile(CACHE_FILE, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf', dialogTitle: 'notes.pdf' });
});
