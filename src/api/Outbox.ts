import { randomUUID } from 'expo-crypto';

import type { KeyValueStore, Unsubscribe } from '../services/types';
import {
  getQueueName,
  type OutboxActions,
  type OutboxKind,
  type OutboxSender,
  type StoredEntry,
  type StoredFailure,
} from './outboxEntries';
import { OutboxQueue, type OutboxQueueOptions } from './OutboxQueue';
import { OutboxStore } from './OutboxStore';

/** Stores user actions and sends each at least once. Its queues run independently, so an upload delays no ACK. */
export class Outbox {
  private readonly store: OutboxStore;
  private readonly queues = new Map<string, OutboxQueue>();
  private isRunning = false;

  constructor(private readonly options: OutboxQueueOptions & { storage: KeyValueStore }) {
    this.store = new OutboxStore(options.storage, options.reportError);
  }

  get state() {
    return this.store.state;
  }

  start(): void {
    this.isRunning = true;
    // A sign-out counts the stored entries, also before a sender is registered.
    this.store.load().catch(this.options.reportError);
    this.queues.forEach((queue) => queue.start());
  }

  stop(): void {
    this.isRunning = false;
    this.queues.forEach((queue) => queue.stop());
  }

  registerSender<Kind extends OutboxKind>(kind: Kind, sender: OutboxSender<OutboxActions[Kind]>): Unsubscribe {
    const queueName = getQueueName(kind);
    const queue = this.queues.get(queueName) ?? new OutboxQueue(queueName, this.store, this.options);
    this.queues.set(queueName, queue);
    queue.senders.set(kind, sender as OutboxSender<unknown>);
    if (this.isRunning) queue.start();
    return () => queue.senders.delete(kind);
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
    this.queues.forEach((queue) => queue.flush());
  }
}

function convertToEntry({ id, kind, payload, createdAt }: StoredFailure): StoredEntry {
  return { id, kind, payload, createdAt };
}
