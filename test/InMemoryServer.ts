import { getResponse, HttpResponse, type RequestHandler } from 'msw';
import { createOpenApiHttp } from 'openapi-msw';

import type { paths } from '../src/api/schema.gen';

export const SERVER_URL = 'https://nocturn.test';

/** Builds handlers typed by the contract: `http.get('/views', ({ response }) => response(200).json(...))`. */
export const http = createOpenApiHttp<paths>({ baseUrl: SERVER_URL });

export function createProblemResponse(status: number, code: string, detail: string, field?: string) {
  return HttpResponse.json({ status, code, title: code, detail, field }, { status });
}

/** Answers the app's requests from handlers, without a network. A request with no handler gets 404. */
export class InMemoryServer {
  isReachable = true;
  private readonly requests: Request[] = [];

  constructor(private handlers: RequestHandler[] = []) {}

  /** Adds handlers that take precedence over the existing ones. */
  addHandlers(...handlers: RequestHandler[]): void {
    this.handlers = [...handlers, ...this.handlers];
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    this.requests.push(request.clone());
    const response = await getResponse(this.handlers, request);
    if (response?.type === 'error') throw new TypeError('Network request failed');
    return response ?? createProblemResponse(404, 'not_found', `No handler for ${request.method} ${request.url}`);
  };

  /** Returns the received requests that match `method` and the concrete `path`, oldest first. */
  getRequests(method: string, path: string): Request[] {
    return this.requests.filter((request) => request.method === method && new URL(request.url).pathname === path);
  }

  getRequestBodies(method: string, path: string): Promise<unknown[]> {
    return Promise.all(this.getRequests(method, path).map((request) => request.clone().json()));
  }
}
