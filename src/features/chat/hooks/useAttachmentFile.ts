import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useConnection } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { downloadAttachment, getCacheFile } from '../transfer/attachmentTransfer';
import type { ThreadMessage } from '../types';

export type FileSource = Pick<ThreadMessage, 'attachment' | 'outgoing'>;

function getFileRef({ attachment, outgoing }: FileSource) {
  return attachment ? getCacheFile(attachment) : outgoing?.file;
}

/** Returns a function that resolves to the file on this phone, after downloading it if it is not cached. */
export function useFileLoader(source: FileSource) {
  const connection = useConnection();
  const services = useServices();
  const file = getFileRef(source);

  return async (signal?: AbortSignal) => {
    if (file && source.attachment && !services.media.findUri(file)) {
      await downloadAttachment(connection, services, source.attachment, signal);
    }
    const uri = file && services.media.findUri(file);
    if (!file || !uri) throw new Error('The file is no longer on this phone.');
    return { file, uri };
  };
}

/** Loads the file as soon as it is shown. */
export function useFileUri(source: FileSource) {
  const loadFile = useFileLoader(source);
  return useQuery({
    queryKey: ['chat', 'file', getFileRef(source)?.id],
    queryFn: async ({ signal }) => (await loadFile(signal)).uri,
    // The system can evict the file, so every mount checks again. The cache also works offline.
    staleTime: 0,
    networkMode: 'always',
    // A sent photo changes from its outgoing file to its cached copy without a blank frame.
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useOpenFile(source: FileSource) {
  const { media } = useServices();
  const loadFile = useFileLoader(source);
  return useMutation({
    mutationFn: async () => media.openFile((await loadFile()).file, source.attachment?.contentType ?? '*/*'),
    onError: (error) => showErrorToast('Couldn’t open the file', error),
  });
}
