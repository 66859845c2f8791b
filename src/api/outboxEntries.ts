/** The JSON payload of each kind of queued action. A feature adds its kinds by declaration merging. */
export interface OutboxActions {}

export type OutboxKind = keyof OutboxActions;

/** Kinds with the same text before the first dot, such as `incident.ack` and `incident.message`, share a queue. */
export function getQueueName(kind: string): string {
  return kind.replace(/\..*/, '');
}

export interface StoredEntry<Payload = unknown> {
  /** A UUID that stays the same across retries and restarts. Senders use it as the idempotency key. */
  id: string;
  kind: string;
  payload: Payload;
  createdAt: string;
}

export interface StoredFailure<Payload = unknown> extends StoredEntry<Payload> {
  /** Text for the user. */
  reason: string;
}

export type OutboxEntry<Kind extends OutboxKind> = StoredEntry<OutboxActions[Kind]>;
export type OutboxFailure<Kind extends OutboxKind> = StoredFailure<OutboxActions[Kind]>;

/** A part of an action that the server refused while it accepted the request. */
export type OutboxRejection<Payload> = Pick<StoredFailure<Payload>, 'payload' | 'reason'>;

/**
 * Sends one entry. A transient ApiError keeps the entry in the queue; any other error moves it to the failure list.
 * Returned rejections are added to the failure list.
 */
export type OutboxSender<Payload> = (entry: StoredEntry<Payload>) => Promise<OutboxRejection<Payload>[] | void>;

export interface OutboxState {
  entries: StoredEntry[];
  failures: StoredFailure[];
}
