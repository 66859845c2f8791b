import { randomUUID } from 'expo-crypto';

import { ApiError, getErrorMessage } from './ApiError';
import { RetryTimer } from './backoff';
import { getQueueName, type OutboxSender, type StoredEntry, type StoredFailure } from './outboxEntries';
import type { OutboxStore } from './OutboxStore';

/** After this many failed attempts while the server is reachable, an entry no longer holds back the later ones. */
const MAX_BLOCKING_ATTEMPT_COUNT = 5;

export interface OutboxQueueOptions {
  isServerReachable: () => boolean;
  reportError: (error: unknown) => void;
}

/** Sends the entries of the queue `name` one at a time, in order, each until the server accepts or refuses it. */
export class OutboxQueue {
  readonly senders = new Map<string, OutboxSender<unknown>>();
  private readonly retryTimer = new RetryTimer();
  private readonly failedAttemptCounts = new Map<string, number>();
  private isRunning = false;
  private isSending = false;
  private isFlushRequested = false;

  constructor(
    private readonly name: string,
    private readonly store: OutboxStore,
    private readonly options: OutboxQueueOptions,
  ) {}

  start(): void {
    this.isRunning = true;
    this.flush();
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimer.reset();
  }

  flush(): void {
    this.isFlushRequested = true;
    if (!this.isSending) void this.sendWhileRequested();
  }

  private async sendWhileRequested(): Promise<void> {
    this.isSending = true;
    while (this.isRunning && this.isFlushRequested) {
      this.isFlushRequested = false;
      await this.sendQueuedEntries().catch((error: unknown) => {
        this.options.reportError(error);
        this.scheduleRetry();
      });
    }
    this.isSending = false;
  }

  private async sendQueuedEntries(): Promise<void> {
    let hasFailedAttempt = false;
    const { entries } = await this.store.load();
    for (const entry of entries.filter(({ kind }) => getQueueName(kind) === this.name)) {
      const sender = this.senders.get(entry.kind);
      if (!this.isRunning || !sender) break;

      const newFailures = await this.sendEntry(entry, sender);
      if (newFailures) {
        await this.completeEntry(entry, newFailures);
        continue;
      }
      hasFailedAttempt = true;
      if (this.recordFailedAttempt(entry) < MAX_BLOCKING_ATTEMPT_COUNT) break;
    }
    if (hasFailedAttempt) this.scheduleRetry();
  }

  /** Resolves to the failures of `entry`, or to null when it must be sent again. */
  private async sendEntry(entry: StoredEntry, sender: OutboxSender<unknown>): Promise<StoredFailure[] | null> {
    try {
      const rejections = (await sender(entry)) ?? [];
      return rejections.map((rejection) => ({ ...entry, ...rejection, id: randomUUID() }));
    } catch (error) {
      if (!(error instanceof ApiError)) this.options.reportError(error);
      else if (error.isTransient) return null;
      return [{ ...entry, reason: getErrorMessage(error) }];
    }
  }

  private async completeEntry(entry: StoredEntry, newFailures: StoredFailure[]): Promise<void> {
    await this.store.update(({ entries, failures }) => ({
      entries: entries.filter(({ id }) => id !== entry.id),
      failures: [...failures, ...newFailures],
    }));
    this.failedAttemptCounts.delete(entry.id);
    this.retryTimer.reset();
  }

  /** Returns the number of failed attempts of `entry`. An outage resets every count, so the order survives it. */
  private recordFailedAttempt(entry: StoredEntry): number {
    if (!this.options.isServerReachable()) {
      this.failedAttemptCounts.clear();
      return 0;
    }
    const attemptCount = (this.failedAttemptCounts.get(entry.id) ?? 0) + 1;
    this.failedAttemptCounts.set(entry.id, attemptCount);
    return attemptCount;
  }

  private scheduleRetry(): void {
    if (this.isRunning) this.retryTimer.schedule(() => this.flush());
  }
}
