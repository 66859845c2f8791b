import { act, waitFor } from '@testing-library/react-native';
import { Server, WebSocket, type Client } from 'mock-socket';

import { ApiError } from '../src/api/ApiError';
import type { SocketEvents } from '../src/api/socketEvents';
import type { SocketTransport } from '../src/services/types';

interface ClientFrame {
  type: string;
  requestId?: string;
  data: unknown;
}

/** Speaks the server's socket protocol in memory. */
export class FakeSocketServer {
  readonly receivedFrames: ClientFrame[] = [];
  connectionCount = 0;
  private readonly url = `wss://nocturn.test/${crypto.randomUUID()}`;
  private readonly server = new Server(this.url, { mock: false });
  private readonly requestHandlers = new Map<string, (data: never) => unknown>();

  constructor() {
    this.server.on('connection', (client) => {
      this.connectionCount++;
      client.on('message', (text) => this.handleFrame(client, JSON.parse(text as string) as ClientFrame));
      client.send(JSON.stringify({ type: 'heartbeat' }));
    });
  }

  readonly createSocket = (): SocketTransport => new WebSocket(this.url);

  /** Answers requests of `type` with the handler's result, or with the ApiError that it throws. */
  handleRequest(type: string, handler: (data: never) => unknown): void {
    this.requestHandlers.set(type, handler);
  }

  async waitForConnection(): Promise<void> {
    await waitFor(() => expect(this.getOpenClients()).not.toHaveLength(0));
  }

  /** Waits for the app to connect, then sends it one frame for each of `events`. */
  async emit<Type extends keyof SocketEvents>(type: Type, ...events: SocketEvents[Type][]): Promise<void> {
    await this.waitForConnection();
    act(() => events.forEach((data) => this.server.emit('message', JSON.stringify({ type, data }))));
  }

  disconnectClients(): void {
    this.server.clients().forEach((client) => client.close());
  }

  private getOpenClients(): Client[] {
    return this.server.clients().filter((client) => client.readyState === WebSocket.OPEN);
  }

  private handleFrame(client: Client, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    const handler = this.requestHandlers.get(frame.type);
    if (!handler || !frame.requestId) return;

    const reply = { type: 'reply', requestId: frame.requestId };
    try {
      client.send(JSON.stringify({ ...reply, data: handler(frame.data as never) }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      client.send(JSON.stringify({ ...reply, error }));
    }
  }
}
