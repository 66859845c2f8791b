import { randomUUID } from 'expo-crypto';

import type { KeyValueStore, Unsubscribe } from '../services/types';
import { ApiError, getErrorMessage } from './ApiError';
import { RetryTimer } from './backoff';
import type { OutboxActions, OutboxKind, OutboxSender, StoredEntry, StoredFailure } from './outboxEntries';
import { OutboxStore } from './OutboxStore';

/** An entry that the server keeps answering with 500 must not block the entries behind it. */
export const MAX_SERVER_ERROR_COUNT = 8;

/** The persistent queue of user actions. It sends one entry at a time, in order, at least once. */
export class Outbox {
  private readonly store: OutboxStore;
  private readonly senders = new Map<string, OutboxSender<unknown>>();
  private readonly retryTimer = new RetryTimer();
  private serverErrorCount = 0;
  private isRunning = false;
  private isSending = false;
  private isFlushRequested = false;

  constructor(
    storage: KeyValueStore,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.store = new OutboxStore(storage, reportError);
  }

  get state() {
    return this.store.state;
  }

  start(): void {
    this.isRunning = true;
    this.flush();
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimer.reset();
  }

  registerSender<Kind extends OutboxKind>(kind: Kind, sender: OutboxSender<OutboxActions[Kind]>): Unsubscribe {
    this.senders.set(kind, sender as OutboxSender<unknown>);
    this.flush();
    return () => this.senders.delete(kind);
  }

  /** Resolves to the entry's id once the entry is stored. Rejects when it cannot be stored. */
  async enqueue<Kind extends OutboxKind>(kind: Kind, payload: OutboxActions[Kind]): Promise<string> {
    const entry = { id: randomUUID(), kind, payload, createdAt: new Date().toISOString() };
    await this.store.update((state) => ({ ...state, entries: [...state.entries, entry] }));
    this.flush();
    return entry.id;
  }

  /** Moves a failure to the end of the queue, with the same id. */
  async retryFailure(failureId: string): Promise<void> {
    await this.store.update(({ entries, failures }) => ({
      entries: [...entries, ...failures.filter(({ id }) => id === failureId).map(convertToEntry)],
      failures: failures.filter(({ id }) => id !== failureId),
    }));
    this.flush();
  }

  dismissFailures(failureIds: string[]): Promise<void> {
    return this.store.update((state) => ({
      ...state,
      failures: state.failures.filter(({ id }) => !failureIds.includes(id)),
    }));
  }

  /** Counts the queued and the failed actions, which a sign-out would discard. */
  countUnsentActions(): number {
    const { entries, failures } = this.state.getState();
    return entries.length + failures.length;
  }

  /** Sends the queued entries without waiting for the backoff delay. */
  flush(): void {
    this.isFlushRequested = true;
    if (!this.isSending) void this.sendWhileRequested();
  }

  private async sendWhileRequested(): Promise<void> {
    this.isSending = true;
    while (this.isRunning && this.isFlushRequested) {
      this.isFlushRequested = false;
      try {
        await this.sendHeadEntry();
      } catch (error) {
        if (!(error instanceof ApiError)) this.reportError(error);
        if (this.isRunning) this.retryTimer.schedule(() => this.flush());
      }
    }
    this.isSending = false;
  }

  private async sendHeadEntry(): Promise<void> {
    const [entry] = (await this.store.load()).entries;
    const sender = entry && this.senders.get(entry.kind);
    if (!entry || !sender) return;

    const newFailures = await this.sendEntry(entry, sender);
    await this.store.update(({ entries, failures }) => ({
      entries: entries.filter(({ id }) => id !== entry.id),
      failures: [...failures, ...newFailures],
    }));
    this.serverErrorCount = 0;
    this.retryTimer.reset();
    this.isFlushRequested = true;
  }

  /** Resolves to the failures of `entry`. Rejects when the entry must be sent again. */
  private async sendEntry(entry: StoredEntry, sender: OutboxSender<unknown>): Promise<StoredFailure[]> {
    try {
      const rejections = (await sender(entry)) ?? [];
      return rejections.map((rejection) => ({ ...entry, ...rejection, id: randomUUID() }));
    } catch (error) {
      if (!(error instanceof ApiError)) this.reportError(error);
      else if (error.isTransient) throw error;
      else if (error.status >= 500 && ++this.serverErrorCount < MAX_SERVER_ERROR_COUNT) throw error;
      return [{ ...entry, reason: getErrorMessage(error) }];
    }
  }
}

function convertToEntry({ id, kind, payload, createdAt }: StoredFailure): StoredEntry {
  return { id, kind, payload, createdAt };
}
