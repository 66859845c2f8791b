import { createFakeMedia } from '../../../../test/fakes/media';
import { SERVER_URL } from '../../../../test/InMemoryServer';
import { Authorizer } from '../../../api/Authorizer';
import { downloadAttachment, getCacheFile } from './attachmentTransfer';
import { STALL_TIMEOUT_MS } from './stallTimeout';

const ATTACHMENT = { id: 'attachment-1', fileName: 'notes.pdf', contentType: 'application/pdf', sizeBytes: 2 };
const ONE_BYTE = new Uint8Array([1]);

/** Starts a download whose response body the test writes. As in fetch, an abort fails the body. */
function startDownload(cancelSignal?: AbortSignal) {
  const media = createFakeMedia();
  const authorizer = new Authorizer({
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    requestTokens: jest.fn(),
    saveTokens: jest.fn(),
    onSessionEnd: jest.fn(),
  });
  let bodyController!: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({ start: (controller) => void (bodyController = controller) });
  const fetch = (request: Request) => {
    request.signal.addEventListener('abort', () => bodyController.error(new Error('Aborted')));
    return Promise.resolve({ ok: true, body } as Response);
  };
  const download = downloadAttachment(
    { serverUrl: SERVER_URL, authorizer },
    { fetch, media },
    ATTACHMENT,
    cancelSignal,
  );
  const error = download.catch((reason: unknown) => reason);
  return { bodyController, error, isCached: () => media.findUri(getCacheFile(ATTACHMENT)) !== null };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a download that stalls fails with a network error', async () => {
  const { bodyController, error } = startDownload();
  bodyController.enqueue(ONE_BYTE);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'network_error' });
});

test('a download that makes progress can outlast the stall timeout', async () => {
  const { bodyController, error, isCached } = startDownload();

  for (let byteIndex = 0; byteIndex < ATTACHMENT.sizeBytes; byteIndex++) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    bodyController.enqueue(ONE_BYTE);
  }
  bodyController.close();

  expect(await error).toBeUndefined();
  expect(isCached()).toBe(true);
});

test('a body that ends early is not cached', async () => {
  const { bodyController, error, isCached } = startDownload();

  bodyController.enqueue(ONE_BYTE);
  bodyController.close();

  expect(await error).toMatchObject({ code: 'network_error' });
  expect(isCached()).toBe(false);
});

test('a cancelled download is not cached', async () => {
  const controller = new AbortController();
  const { error, isCached } = startDownload(controller.signal);

  controller.abort();

  expect(await error).toBeInstanceOf(Error);
  expect(isCached()).toBe(false);
});
