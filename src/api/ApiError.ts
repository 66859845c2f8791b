import { z } from 'zod';

import { parseJson } from '../utils/parseJson';
import type { Schemas } from './types';

type Problem = Schemas['Problem'];

const problemSchema = z.object({
  code: z.string(),
  title: z.string(),
  detail: z.string(),
  field: z.string().optional(),
});

const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];
const PAYLOAD_TOO_LARGE_STATUS = 413;

/** A failed API call. `detail` and `message` are text for the user. `status` is 0 when the server did not answer. */
export class ApiError extends Error implements Problem {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly title: string;
  readonly detail: string;
  readonly field?: string;

  constructor(problem: Problem) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.title = problem.title;
    this.detail = problem.detail;
    this.field = problem.field;
  }

  /** False for a lost connection and for an answer from a proxy. */
  get isFromServer(): boolean {
    return this.status !== 0 && this.code !== UNEXPECTED_RESPONSE_CODE;
  }

  /** Whether the same request can succeed later without a change. */
  get isTransient(): boolean {
    // A proxy without a backend can answer 404, and a captive portal 403. Only a size limit concerns the request.
    if (!this.isFromServer) return this.status !== PAYLOAD_TOO_LARGE_STATUS;
    return this.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(this.status);
  }
}

export function createNetworkError(): ApiError {
  const detail = 'Can’t reach the server. Check your connection and try again.';
  return new ApiError({ status: 0, code: 'network_error', title: 'No connection', detail });
}

export function createTimeoutError(): ApiError {
  const detail = 'The server took too long to answer. Try again.';
  return new ApiError({ status: 0, code: 'timeout', title: 'Timed out', detail });
}

/** Builds the error for a response with `status`, whose `bodyText` may or may not hold problem details. */
export function createResponseError(status: number, bodyText: string): ApiError {
  const problem = problemSchema.safeParse(parseJson(bodyText));
  if (problem.success) return new ApiError({ ...problem.data, status });

  const detail = 'The server isn’t answering as expected. Try again in a moment.';
  return new ApiError({ status, code: UNEXPECTED_RESPONSE_CODE, title: 'Unexpected response', detail });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns text for the user. The message of a programming error is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.detail : 'Something went wrong. Try again.';
}
