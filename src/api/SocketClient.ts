import { EventEmitter } from 'eventemitter3';

import type { SocketTransport, Unsubscribe } from '../services/types';
import { parseJson } from '../utils/parseJson';
import { createNetworkError, hasErrorCode } from './ApiError';
import { RetryTimer } from './backoff';
import { REQUEST_TIMEOUT_MS } from './http';
import { PendingReplies } from './PendingReplies';
import type { SocketEvents, SocketReply, SocketRequestData, SocketRequests } from './socketEvents';
import type { Schemas } from './types';

/** The server sends a heartbeat on connect and every 30 s. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;

interface ServerFrame {
  type: string;
  requestId?: string;
  data?: unknown;
  error?: Schemas['Problem'];
}

export interface SocketClientOptions {
  openTransport: () => Promise<SocketTransport>;
  onFrame: () => void;
  onDisconnect: () => void;
}

/** Keeps one WebSocket open between `start` and `stop`, and reconnects when it closes or goes silent. */
export class SocketClient {
  private readonly emitter = new EventEmitter();
  private readonly pendingReplies = new PendingReplies();
  private readonly retryTimer = new RetryTimer();
  private status: 'stopped' | 'waiting' | 'connecting' | 'connected' = 'stopped';
  private transport?: SocketTransport;
  private watchdogTimer?: ReturnType<typeof setTimeout>;
  private attemptId = 0;
  private requestCount = 0;

  constructor(private readonly options: SocketClientOptions) {}

  start(): void {
    void this.connect();
  }

  stop(): void {
    this.closeTransport();
    this.retryTimer.reset();
    this.status = 'stopped';
  }

  /** Skips the backoff delay. */
  connectIfWaiting(): void {
    if (this.status === 'waiting') void this.connect();
  }

  /** Replaces the socket. After a suspension or a network change it can be dead without having reported a close. */
  reconnect(): void {
    if (this.status !== 'stopped') void this.connect();
  }

  subscribe<Type extends keyof SocketEvents>(type: Type, listener: (data: SocketEvents[Type]) => void): Unsubscribe {
    this.emitter.on(type, listener);
    return () => this.emitter.off(type, listener);
  }

  /** Sends an event that needs no reply. It is dropped while the socket is not connected. */
  send<Type extends keyof SocketRequests>(type: Type, data: SocketRequestData<Type>): void {
    if (this.status === 'connected') this.transport?.send(JSON.stringify({ type, data }));
  }

  /** Resolves to the server's reply. Rejects with a transient ApiError while the socket is not connected. */
  async request<Type extends keyof SocketRequests>(
    type: Type,
    data: SocketRequestData<Type>,
  ): Promise<SocketReply<Type>> {
    if (this.status !== 'connected') throw createNetworkError();
    const requestId = String(++this.requestCount);
    this.transport?.send(JSON.stringify({ type, requestId, data }));
    try {
      return (await this.pendingReplies.waitForReply(requestId)) as SocketReply<Type>;
    } catch (error) {
      if (hasErrorCode(error, 'timeout')) this.reconnect();
      throw error;
    }
  }

  private async connect(): Promise<void> {
    this.closeTransport();
    this.retryTimer.cancel();
    this.status = 'connecting';
    const attemptId = this.attemptId;
    const transport = await this.options.openTransport().catch(() => undefined);

    if (attemptId !== this.attemptId) return transport?.close();
    if (!transport) return this.handleDisconnect();
    this.transport = transport;
    transport.onmessage = (event: MessageEvent<string>) => this.handleFrame(event.data);
    transport.onclose = () => this.handleDisconnect();
    this.restartWatchdog(REQUEST_TIMEOUT_MS);
  }

  private handleFrame(text: string): void {
    const frame = parseJson(text) as ServerFrame | null | undefined;
    if (!frame) return;

    const isFirstFrame = this.status !== 'connected';
    this.status = 'connected';
    this.restartWatchdog(HEARTBEAT_TIMEOUT_MS);
    this.options.onFrame();
    if (isFirstFrame) this.retryTimer.reset();
    if (isFirstFrame || frame.type === 'resync') this.emitter.emit('connected');
    if (frame.requestId) this.pendingReplies.settleReply(frame.requestId, frame.data, frame.error);
    else this.emitter.emit(frame.type, frame.data);
  }

  private handleDisconnect(): void {
    this.closeTransport();
    this.status = 'waiting';
    this.retryTimer.schedule(() => void this.connect());
    this.options.onDisconnect();
  }

  private restartWatchdog(timeoutMs: number): void {
    clearTimeout(this.watchdogTimer);
    this.watchdogTimer = setTimeout(() => this.handleDisconnect(), timeoutMs);
  }

  private closeTransport(): void {
    this.attemptId++;
    clearTimeout(this.watchdogTimer);
    this.pendingReplies.rejectAll();
    if (!this.transport) return;

    this.transport.onmessage = null;
    this.transport.onclose = null;
    this.transport.close();
    this.transport = undefined;
  }
}
