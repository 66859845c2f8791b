import { ApiError, createNetworkError, createResponseError, getData } from '../../../api';
import type { Connection } from '../../../api/Connection';
import type { FileRef, MediaService, UploadRequest } from '../../../services/media';
import type { Services } from '../../../services/types';
import { parseJson } from '../../../utils/parseJson';
import type { Attachment } from '../types';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

/** An upload can take minutes, so only the time without progress is limited. */
const UPLOAD_STALL_TIMEOUT_MS = 30_000;

/** Returns a final error, which moves the message to the outbox's failure list. */
export function createSendError(code: string, detail: string): ApiError {
  return new ApiError({ status: 400, code, title: 'Not sent', detail });
}

export function getCacheFile({ id, fileName }: Attachment): FileRef {
  return { area: 'cache', id, name: fileName };
}

/** Rejects with a transient error when the connection fails or stalls, and with a final one when `signal` aborts. */
async function sendFile(media: MediaService, request: UploadRequest) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  if (request.signal.aborted) abortUpload();
  request.signal.addEventListener('abort', abortUpload);
  const onProgress = (fraction: number) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
    request.onProgress(fraction);
  };
  try {
    return await media.uploadFile({ ...request, signal: controller.signal, onProgress });
  } catch {
    throw request.signal.aborted ? createSendError('upload_cancelled', 'Upload cancelled.') : createNetworkError();
  } finally {
    clearTimeout(stallTimer);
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

/** Downloads an attachment into the cache. */
export async function downloadAttachment(
  { serverUrl, authorizer }: Connection,
  { fetch, media }: Services,
  attachment: Attachment,
  signal?: AbortSignal,
): Promise<void> {
  const content = await authorizer.runAuthorized(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const request = new Request(`${serverUrl}/attachments/${attachment.id}`, { headers, signal });
    const response = await fetch(request).catch(throwNetworkError);
    if (!response.ok) throw createResponseError(response.status, await response.text());
    return new Uint8Array(await response.arrayBuffer().catch(throwNetworkError));
  });
  if (content.length !== attachment.sizeBytes) throwNetworkError();
  await media.writeFile(getCacheFile(attachment), content);
}
