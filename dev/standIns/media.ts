import type { MediaService, OutgoingPhoto } from '../../src/services/media';
import { previewMediaAudio } from './mediaAudio';
import { importOutgoingBlob, previewMediaFiles } from './mediaFiles';

/** Set this local storage key to `camera` or `microphone` to see the app without that permission. */
const DENIED_PERMISSION_KEY = 'preview.deniedPermission';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function importPhoto(file: File): Promise<OutgoingPhoto> {
  const { width, height } = await createImageBitmap(file);
  return { file: importOutgoingBlob(file, file.name), width, height };
}

/** The browser's file chooser stands in for the camera and both pickers. */
export function createPreviewMedia(): MediaService {
  return {
    ...previewMediaFiles,
    ...previewMediaAudio,
    pickPhotos: async () => Promise.all((await chooseFiles('image/*', true)).map(importPhoto)),
    takePhoto: async () => Promise.all((await chooseFiles('image/*', false)).map(importPhoto)),
    pickDocuments: async () => (await chooseFiles('', true)).map((file) => importOutgoingBlob(file, file.name)),
    requestPermission: (permission) => Promise.resolve(localStorage.getItem(DENIED_PERMISSION_KEY) !== permission),
    openSettings: () => Promise.resolve(localStorage.removeItem(DENIED_PERMISSION_KEY)),
  };
}
