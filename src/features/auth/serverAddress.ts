import { ApiError, getData } from '../../api';
import { createPublicClient } from '../../api/http';
import type { Services } from '../../services/types';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

function createAddressError(detail: string): ApiError {
  return new ApiError({
    status: 400,
    code: 'invalid_server_address',
    title: 'Invalid address',
    detail,
    field: 'serverUrl',
  });
}

function parseUrl(text: string): URL | undefined {
  try {
    return /\s/.test(text) ? undefined : new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    return undefined;
  }
}

/** Returns the base URL for a typed address or a pasted Nocturn link. Throws ApiError when `text` is not usable. */
export function normalizeServerUrl(text: string, allowsHttp: boolean): string {
  const url = parseUrl(text.trim());
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    throw createAddressError('Enter an address such as nocturn.example.com.');
  }
  if (url.protocol === 'http:' && !allowsHttp) throw createAddressError('The address must start with https://.');
  return url.origin + url.pathname.replace(/\/links\/.*$/, '').replace(/\/+$/, '');
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** Returns the host that `address` really leads to, which its text can disguise. */
export function getServerHost(address: string): string {
  return parseUrl(address.trim())?.host ?? 'an unknown server';
}

export type ConnectedServer = Awaited<ReturnType<typeof connectToServer>>;

/** Confirms that a Nocturn server answers at `address`. Call it before any credential is sent there. */
export async function connectToServer(address: string, { fetch, settings }: Services) {
  const serverUrl = normalizeServerUrl(address, settings.allowsHttpServer);
  const client = createPublicClient(serverUrl, fetch);
  const serverName = formatServerUrl(serverUrl);

  const instance = await getData(client.GET('/instance')).catch((error: unknown) => {
    const isUnreachable =
      error instanceof ApiError && (['network_error', 'timeout'].includes(error.code) || error.status >= 500);
    if (isUnreachable) throw createAddressError(`Can’t reach ${serverName}. Check the address and your connection.`);
    return undefined;
  });
  if (instance?.product !== 'nocturn') throw createAddressError(`${serverName} isn’t a Nocturn server.`);
  return { serverUrl, client, instance };
}
