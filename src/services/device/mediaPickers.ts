import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { MediaPickers, OutgoingPhoto } from '../media';
import { importOutgoingFile } from './mediaFiles';

const MAX_PHOTO_COUNT = 10;

const photoOptions: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Converts HEIC, which older Android versions cannot display.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function importPhotos({ assets }: ImagePickerResult): Promise<OutgoingPhoto[]> {
  return Promise.all(
    (assets ?? []).map(async ({ uri, width, height }) => ({
      file: await importOutgoingFile(uri, `Photo${Paths.extname(uri)}`),
      width,
      height,
    })),
  );
}

/** The system's photo and document pickers run outside the app, so they need no permission. */
export const deviceMediaPickers: MediaPickers = {
  pickPhotos: async () =>
    importPhotos(
      await launchImageLibraryAsync({
        ...photoOptions,
        allowsMultipleSelection: true,
        selectionLimit: MAX_PHOTO_COUNT,
      }),
    ),
  takePhoto: async () => importPhotos(await launchCameraAsync(photoOptions)),
  pickDocuments: async () => {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return Promise.all((assets ?? []).map(({ uri, name }) => importOutgoingFile(uri, name)));
  },
};
