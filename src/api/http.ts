import createClient from 'openapi-fetch';

import type { Services } from '../services/types';
import { parseJson } from '../utils/parseJson';
import { createNetworkError, createResponseError, createTimeoutError } from './ApiError';
import type { paths } from './schema.gen';
import type { ApiClient } from './types';
import { createWholeListMiddleware } from './wholeLists';

export const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

type Fetch = Services['fetch'];

/** On Android, Expo's fetch resolves `text()` with the bytes so far when the connection is lost or aborted. */
async function readCompleteBody(response: Response): Promise<string> {
  const bodyText = await response.text();
  const hasJsonBody = response.status !== NO_CONTENT_STATUS && response.headers.get('Content-Type')?.includes('json');
  if (hasJsonBody && parseJson(bodyText) === undefined) {
    throw new Error(`JSON response body is truncated after ${bodyText.length} characters`);
  }
  return bodyText;
}

/** Reads the body too, so that a connection lost in mid-response is a network error and the timeout covers it. */
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<{ response: Response; bodyText: string }> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(new Request(request.clone(), { signal: controller.signal }));
    return { response, bodyText: await readCompleteBody(response) };
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw controller.signal.aborted ? createTimeoutError() : createNetworkError();
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

/** Sends a request that has a text response. Rejects with ApiError unless the API answers with success. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const { response, bodyText } = await fetchWithTimeout(fetch, request);
  if (!response.ok) throw createResponseError(response.status, bodyText);
  // A captive portal or a maintenance page answers 200 with HTML.
  if (response.headers.get('Content-Type')?.includes('text/html')) throw createResponseError(0, '');
  return new Response(bodyText || null, { status: response.status });
}

export function createApiClient(serverUrl: string, send: Fetch): ApiClient {
  const client = createClient<paths>({ baseUrl: serverUrl, fetch: send });
  client.use(createWholeListMiddleware(send));
  return client;
}

/** Creates a client that sends no token. */
export function createPublicClient(serverUrl: string, fetch: Fetch): ApiClient {
  return createApiClient(serverUrl, (request) => sendRequest(fetch, request));
}

/** Returns the response body of an ApiClient call. */
export async function getData<Data>(call: Promise<{ data?: Data; response: Response }>): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw createResponseError(response.status, '');
  return data;
}
