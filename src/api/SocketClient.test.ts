import { FakeSocketServer } from '../../test/FakeSocketServer';
import { ApiError } from './ApiError';
import { getBackoffDelayMs } from './backoff';
import { HEARTBEAT_TIMEOUT_MS, SocketClient } from './SocketClient';

declare module './socketEvents' {
  interface SocketRequests {
    'test.double': { data: number; reply: number };
  }
}

const RECONNECT_WINDOW_MS = 2_000;

async function connectClient() {
  const server = new FakeSocketServer();
  const client = new SocketClient({
    openTransport: () => Promise.resolve(server.createSocket()),
    onFrame: jest.fn(),
    onDisconnect: jest.fn(),
  });
  client.start();
  await jest.advanceTimersByTimeAsync(100);
  return { server, client };
}

async function requestDouble(client: SocketClient, value: number) {
  const outcome = client.request('test.double', value).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(100);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reconnects after a close and reports it', async () => {
  const { server, client } = await connectClient();
  const listener = jest.fn();
  client.subscribe('connected', listener);

  server.disconnectClients();
  await jest.advanceTimersByTimeAsync(RECONNECT_WINDOW_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('replaces a socket whose heartbeat stops', async () => {
  const { server } = await connectClient();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + RECONNECT_WINDOW_MS);

  expect(server.connectionCount).toBe(2);
});

test('does not reconnect after stop', async () => {
  const { server, client } = await connectClient();

  client.stop();
  await jest.runAllTimersAsync();

  expect(server.connectionCount).toBe(1);
});

test('resolves a request with its reply', async () => {
  const { server, client } = await connectClient();
  server.handleRequest('test.double', (value: number) => value * 2);

  expect(await requestDouble(client, 21)).toBe(42);
});

test('rejects a request with the problem of its reply', async () => {
  const { server, client } = await connectClient();
  server.handleRequest('test.double', () => {
    throw new ApiError({ status: 403, code: 'forbidden', title: 'Forbidden', detail: 'Not allowed.' });
  });

  expect(await requestDouble(client, 21)).toMatchObject({ code: 'forbidden', isTransient: false });
});

test('rejects a waiting request as transient when the socket closes', async () => {
  const { server, client } = await connectClient();

  const outcome = requestDouble(client, 21);
  server.disconnectClients();

  expect(await outcome).toMatchObject({ isTransient: true });
});

test.each([
  [0, 0, 500],
  [0, 1, 1_000],
  [3, 1, 8_000],
  [2_000, 0, 15_000],
  [2_000, 1, 30_000],
])('attempt %i with random value %i waits %i ms', (attemptIndex, randomValue, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(getBackoffDelayMs(attemptIndex)).toBe(expectedDelayMs);
});
