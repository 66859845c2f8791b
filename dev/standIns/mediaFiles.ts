import type { FileRef, MediaFiles, OutgoingFile, UploadRequest } from '../../src/services/media';

/** Files live in memory, so a page reload loses those that are not sent yet. */
const storedFiles = new Map<string, { blob: Blob; uri: string }>();

const getKey = ({ area, id }: FileRef) => `${area}/${id}`;

function storeBlob(file: FileRef, blob: Blob): void {
  storedFiles.set(getKey(file), { blob, uri: URL.createObjectURL(blob) });
}

function getStoredFile(file: FileRef) {
  const storedFile = storedFiles.get(getKey(file));
  if (!storedFile) throw new Error(`No stored file has the key ${getKey(file)}`);
  return storedFile;
}

export function importOutgoingBlob(blob: Blob, name: string): OutgoingFile {
  const file: OutgoingFile = { area: 'outgoing', id: crypto.randomUUID(), name, sizeBytes: blob.size };
  storeBlob(file, blob);
  return file;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function uploadFile({ file, url, headers, signal, onProgress }: UploadRequest) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`Upload to ${url} did not complete`));
    signal.addEventListener('abort', () => request.abort());
    request.send(getStoredFile(file).blob);
  });
}

export const previewMediaFiles: MediaFiles = {
  findUri: (file) => storedFiles.get(getKey(file))?.uri ?? null,
  writeFile: async (file, content) => storeBlob(file, await new Response(content).blob()),
  copyFile: (source, destination) => Promise.resolve(storeBlob(destination, getStoredFile(source).blob)),
  deleteFile: (file) => void storedFiles.delete(getKey(file)),
  eraseFiles: () => storedFiles.clear(),
  uploadFile,
  openFile: (file) => {
    Object.assign(document.createElement('a'), { href: getStoredFile(file).uri, download: file.name }).click();
    return Promise.resolve();
  },
};
