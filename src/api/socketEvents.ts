import type { Schemas } from './types';

/** The `data` of each server event, by type. A feature adds its events by declaration merging. */
export interface SocketEvents {
  /** Local: the socket opened or the server sent `resync`, so earlier events may have been missed. */
  connected: undefined;
  'session.revoked': Schemas['SessionRevokedEvent'];
  'access.changed': unknown;
}

/** The `data` and `reply` of each client event, by type. A feature adds its events by declaration merging. */
export interface SocketRequests {}

type RequestField<Type extends keyof SocketRequests, Field extends string> =
  SocketRequests[Type] extends Record<Field, infer Value> ? Value : unknown;

export type SocketRequestData<Type extends keyof SocketRequests> = RequestField<Type, 'data'>;
export type SocketReply<Type extends keyof SocketRequests> = RequestField<Type, 'reply'>;
