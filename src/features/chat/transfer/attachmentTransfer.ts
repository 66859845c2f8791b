import { ApiError, createNetworkError, createResponseError, getData } from '../../../api';
import type { Connection } from '../../../api/Connection';
import type { ByteStream, FileRef, MediaService, UploadRequest } from '../../../services/media';
import type { Services } from '../../../services/types';
import { parseJson } from '../../../utils/parseJson';
import type { Attachment } from '../types';
import { runWithStallTimeout } from './stallTimeout';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

/** Returns a final error, which moves the message to the outbox's failure list. */
export function createSendError(code: string, detail: string): ApiError {
  return new ApiError({ status: 400, code, title: 'Not sent', detail });
}

export function getCacheFile({ id, fileName }: Attachment): FileRef {
  return { area: 'cache', id, name: fileName };
}

/** Rejects with a transient error when the connection fails or stalls, and with a final one when `signal` aborts. */
async function sendFile(media: MediaService, request: UploadRequest) {
  try {
    return await runWithStallTimeout(request.signal, (signal, reportProgress) => {
      const onProgress = (fraction: number) => {
        reportProgress();
        request.onProgress(fraction);
      };
      return media.uploadFile({ ...request, signal, onProgress });
    });
  } catch {
    throw request.signal.aborted ? createSendError('upload_cancelled', 'Upload cancelled.') : createNetworkError();
  }
}

/** Uploads a file and keeps a copy in the cache, so that the sender never downloads it. */
export async function uploadAttachment(
  { serverUrl, authorizer, client }: Connection,
  media: MediaService,
  { conversationId, ...request }: Omit<UploadRequest, 'url' | 'headers'> & { conversationId: string },
): Promise<Attachment> {
  if (!media.findUri(request.file)) {
    throw createSendError('file_missing', 'The file is no longer on this phone.');
  }
  // A refusal that arrives while the body is still being sent can look like a lost connection, which is retried
  // without end. This request meets the refusal first, and renews an expired token.
  await getData(client.GET('/conversations/{id}', { params: { path: { id: conversationId } } }));
  const url = `${serverUrl}/conversations/${conversationId}/attachments?fileName=${encodeURIComponent(request.file.name)}`;
  const attachment = await authorizer.runAuthorized(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/octet-stream' };
    const { status, body } = await sendFile(media, { ...request, url, headers });
    // A captive portal answers 200.
    if (status !== 201) throw createResponseError(status < 400 ? 0 : status, body);
    return parseJson(body) as Attachment;
  });
  await media.copyFile(request.file, getCacheFile(attachment));
  return attachment;
}

function throwNetworkError(): never {
  throw createNetworkError();
}

/** Passes `body` on, and fails with a network error unless it delivers exactly `sizeBytes`. */
function verifyBody(body: ByteStream, sizeBytes: number, onChunk: () => void): ByteStream {
  const reader = body.getReader();
  let receivedBytes = 0;
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await reader.read().catch(throwNetworkError);
      if (done) return receivedBytes === sizeBytes ? controller.close() : throwNetworkError();
      onChunk();
      receivedBytes += value.length;
      controller.enqueue(value);
    },
    cancel: (reason) => reader.cancel(reason),
  });
}

/** Streams an attachment into the cache. */
export function downloadAttachment(
  { serverUrl, authorizer }: Pick<Connection, 'serverUrl' | 'authorizer'>,
  { fetch, media }: Pick<Services, 'fetch' | 'media'>,
  attachment: Attachment,
  cancelSignal?: AbortSignal,
): Promise<void> {
  return authorizer.runAuthorized((accessToken) =>
    runWithStallTimeout(cancelSignal, async (signal, reportProgress) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const request = new Request(`${serverUrl}/attachments/${attachment.id}`, { headers, signal });
      const response = await fetch(request).catch(throwNetworkError);
      if (!response.ok) throw createResponseError(response.status, await response.text().catch(throwNetworkError));
      const body = verifyBody(response.body ?? throwNetworkError(), attachment.sizeBytes, reportProgress);
      await media.writeFile(getCacheFile(attachment), body);
    }),
  );
}
