import { ApiError, createNetworkError, createTimeoutError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './http';
import type { Schemas } from './types';

interface PendingReply {
  resolve: (data: unknown) => void;
  reject: (error: ApiError) => void;
  timer: ReturnType<typeof setTimeout>;
}

/** Matches socket replies to their requests by request id. */
export class PendingReplies {
  private readonly replies = new Map<string, PendingReply>();

  waitForReply(requestId: string): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.takeReply(requestId)?.reject(createTimeoutError()), REQUEST_TIMEOUT_MS);
      this.replies.set(requestId, { resolve, reject, timer });
    });
  }

  settleReply(requestId: string, data: unknown, problem?: Schemas['Problem']): void {
    const reply = this.takeReply(requestId);
    if (problem) reply?.reject(new ApiError(problem));
    else reply?.resolve(data);
  }

  rejectAll(): void {
    for (const requestId of [...this.replies.keys()]) this.takeReply(requestId)?.reject(createNetworkError());
  }

  private takeReply(requestId: string): PendingReply | undefined {
    const reply = this.replies.get(requestId);
    clearTimeout(reply?.timer);
    this.replies.delete(requestId);
    return reply;
  }
}
