import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ByteStream, FileRef, MediaFiles, OutgoingFile } from '../media';

/** A name has at most 255 bytes, and a code point takes up to 4. */
const MAX_STORED_NAME_LENGTH = 63;

function getAreaDirectory(area: FileRef['area']): Directory {
  return new Directory(area === 'outgoing' ? Paths.document : Paths.cache, 'attachments');
}

/** Each file has its own directory, so that it keeps its name for the apps that open it. */
function resolveFile({ area, id, name }: FileRef): File {
  const characters = [...name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '_')];
  return new File(getAreaDirectory(area), id, characters.slice(-MAX_STORED_NAME_LENGTH).join(''));
}

function prepareDestination(fileRef: FileRef): File {
  const file = resolveFile(fileRef);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Moves the temporary file of a picker or the recorder to where the system cannot evict it. */
export async function importOutgoingFile(temporaryUri: string, name: string): Promise<OutgoingFile> {
  const fileRef: FileRef = { area: 'outgoing', id: randomUUID(), name };
  const destination = prepareDestination(fileRef);
  await new File(temporaryUri).move(destination);
  return { ...fileRef, sizeBytes: destination.size };
}

async function writeFile(fileRef: FileRef, content: Uint8Array | ByteStream): Promise<void> {
  // An interrupted or concurrent write must not leave a truncated file under the final name.
  const partialFile = prepareDestination({ ...fileRef, name: `${randomUUID()}.partial` });
  partialFile.create();
  try {
    if (content instanceof Uint8Array) partialFile.write(content);
    else await content.pipeTo(partialFile.writableStream());
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
  await partialFile.move(resolveFile(fileRef), { overwrite: true });
}

export const deviceMediaFiles: MediaFiles = {
  findUri: (fileRef) => {
    const file = resolveFile(fileRef);
    return file.exists ? file.uri : null;
  },
  writeFile,
  copyFile: (source, destination) => resolveFile(source).copy(prepareDestination(destination), { overwrite: true }),
  deleteFile: (fileRef) => deleteDirectory(resolveFile(fileRef).parentDirectory),
  eraseFiles: () => {
    deleteDirectory(getAreaDirectory('outgoing'));
    deleteDirectory(getAreaDirectory('cache'));
  },
  uploadFile: ({ file, url, headers, signal, onProgress }) =>
    resolveFile(file).upload(url, {
      headers,
      signal,
      // A background session waits for a network indefinitely, which would block the outbox.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  openFile: (fileRef, contentType) =>
    shareAsync(resolveFile(fileRef).uri, { mimeType: contentType, dialogTitle: fileRef.name }),
};
