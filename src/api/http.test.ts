import { createProblemResponse } from '../../test/InMemoryServer';
import { REQUEST_TIMEOUT_MS, sendRequest } from './http';

const createRequest = () => new Request('https://nocturn.test/me');

function fetchUntilAborted(request: Request): Promise<Response> {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

afterEach(() => jest.useRealTimers());

test('rejects with a timeout after 15 s without an answer', async () => {
  jest.useFakeTimers();

  const response = sendRequest(fetchUntilAborted, createRequest());
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(response).rejects.toMatchObject({ code: 'timeout', isTransient: true });
});

test('rejects with the problem details of the server', async () => {
  const fetch = () => Promise.resolve(createProblemResponse(400, 'invalid_request', 'Enter a name.', 'name'));

  await expect(sendRequest(fetch, createRequest())).rejects.toMatchObject({
    status: 400,
    message: 'Enter a name.',
    field: 'name',
    isTransient: false,
  });
});

test('treats a connection lost in mid-response as a network error', async () => {
  const response = new Response('{}');
  jest.spyOn(response, 'text').mockRejectedValue(new TypeError('Connection reset'));

  await expect(sendRequest(() => Promise.resolve(response), createRequest())).rejects.toMatchObject({
    code: 'network_error',
  });
});

test.each(['{"items":[{"id"', ''])('treats the truncated JSON body %j as a network error', async (bodyText) => {
  const fetch = () => Promise.resolve(new Response(bodyText, { headers: { 'Content-Type': 'application/json' } }));

  await expect(sendRequest(fetch, createRequest())).rejects.toMatchObject({ code: 'network_error' });
});

test('treats the HTML page of a captive portal as transient', async () => {
  const fetch = () => Promise.resolve(new Response('<html>', { headers: { 'Content-Type': 'text/html' } }));

  await expect(sendRequest(fetch, createRequest())).rejects.toMatchObject({ isTransient: true, isFromServer: false });
});
