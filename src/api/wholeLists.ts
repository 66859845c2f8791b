import type { Middleware } from 'openapi-fetch';

import type { ApiPath } from './types';

const MAX_PAGE_SIZE = 200;

/** The lists that screens use whole. Every other list is loaded page by page as the user scrolls. */
const WHOLE_LIST_PATHS: readonly string[] = [
  '/alert-readiness/team',
  '/colleagues',
  '/invitations',
  '/listeners',
  '/messages/{id}/receipts',
  '/mutes',
  '/personal-tokens',
  '/roles',
  '/servers',
  '/servers/{id}/hosts/{hostId}/followers',
  '/sessions',
  '/sources',
  '/teams',
  '/views',
  '/webhook-sources',
] satisfies ApiPath[];

type Send = (request: Request) => Promise<Response>;

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

async function fetchPage(send: Send, request: Request, cursor?: string): Promise<Page> {
  const url = new URL(request.url);
  url.searchParams.set('limit', String(MAX_PAGE_SIZE));
  if (cursor !== undefined) url.searchParams.set('cursor', cursor);
  const response = await send(new Request(url.toString(), { signal: request.signal }));
  return (await response.json()) as Page;
}

/** Answers a GET of a whole list with all of its pages as one. It fails if any page does, so no list is partial. */
export function createWholeListMiddleware(send: Send): Middleware {
  return {
    async onRequest({ request, schemaPath }) {
      if (request.method !== 'GET' || !WHOLE_LIST_PATHS.includes(schemaPath)) return undefined;
      let list = await fetchPage(send, request);
      while (list.nextCursor) {
        const page = await fetchPage(send, request, list.nextCursor);
        list = { ...page, items: [...list.items, ...page.items] };
      }
      return new Response(JSON.stringify(list));
    },
  };
}
