import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getSharedFileName, SHARED_FILE_FORMATS, type FileSharingService } from '../fileSharing';

export function createDeviceFileSharing(): FileSharingService {
  const directory = new Directory(Paths.cache, 'shared');
  return {
    async shareFile(sharedFile) {
      const { encoding, mimeType, UTI } = SHARED_FILE_FORMATS[sharedFile.type];
      const file = new File(directory, getSharedFileName(sharedFile));
      file.create({ intermediates: true, overwrite: true });
      file.write(sharedFile.content, { encoding });
      await shareAsync(file.uri, { mimeType, UTI, dialogTitle: sharedFile.name });
    },
    eraseFiles() {
      if (directory.exists) directory.delete();
      return Promise.resolve();
    },
  };
}
