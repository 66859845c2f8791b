import fc from 'fast-check';

import { createMemoryStorage } from '../../test/fakes/device';
import { ApiError, createNetworkError, createResponseError } from './ApiError';
import { Outbox } from './Outbox';
import type { OutboxSender } from './outboxEntries';

declare module './outboxEntries' {
  interface OutboxActions {
    'test.note': string;
    upload: string;
  }
}

const OUTAGE_DURATION_MS = 60 * 60 * 1000;
const RECOVERY_DURATION_MS = 60 * 1000;

function startOutbox(sender: OutboxSender<string>, { storage = createMemoryStorage(), isReachable = true } = {}) {
  const outbox = new Outbox({ storage, isServerReachable: () => isReachable, reportError: jest.fn() });
  outbox.registerSender('test.note', sender);
  outbox.start();
  return outbox;
}

function createSender() {
  return jest.fn<ReturnType<OutboxSender<string>>, Parameters<OutboxSender<string>>>(() => Promise.resolve());
}

function getSentPayloads(sender: ReturnType<typeof createSender>): string[] {
  return sender.mock.calls.map(([entry]) => entry.payload);
}

function createProblem(status: number, detail: string): ApiError {
  return new ApiError({ status, code: 'test', title: 'Test', detail });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
afterAll(() => jest.useRealTimers());

test('delivers every entry in order under any sequence of network failures', async () => {
  const property = fc.asyncProperty(fc.array(fc.string()), fc.array(fc.boolean()), async (payloads, failures) => {
    const remainingFailures = [...failures];
    const delivered: string[] = [];
    const sender: OutboxSender<string> = ({ payload }) =>
      remainingFailures.shift() ? Promise.reject(createNetworkError()) : Promise.resolve(void delivered.push(payload));
    const outbox = startOutbox(sender, { isReachable: false });

    await Promise.all(payloads.map((payload) => outbox.enqueue('test.note', payload)));
    await jest.runAllTimersAsync();

    expect(delivered).toEqual(payloads);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('replays stored entries after a restart with the same ids', async () => {
  const storage = createMemoryStorage();
  const offlineOutbox = startOutbox(() => Promise.reject(createNetworkError()), { storage });
  const ids = [await offlineOutbox.enqueue('test.note', 'first'), await offlineOutbox.enqueue('test.note', 'second')];
  offlineOutbox.stop();
  const sender = createSender();

  startOutbox(sender, { storage });
  await jest.runAllTimersAsync();

  expect(sender.mock.calls.map(([entry]) => entry.id)).toEqual(ids);
});

test('a 403 moves the entry to the failure list without blocking the queue', async () => {
  const sender = createSender().mockRejectedValueOnce(createProblem(403, 'You may not acknowledge.'));
  const outbox = startOutbox(sender);

  await Promise.all([outbox.enqueue('test.note', 'refused'), outbox.enqueue('test.note', 'accepted')]);
  await jest.runAllTimersAsync();

  expect(getSentPayloads(sender)).toEqual(['refused', 'accepted']);
  expect(outbox.state.getState()).toMatchObject({
    entries: [],
    failures: [{ payload: 'refused', reason: 'You may not acknowledge.' }],
  });
});

describe.each([
  ['a 500', createProblem(500, 'Try again.')],
  ['a 503', createProblem(503, 'Try again.')],
  ['a 404 from a proxy', createResponseError(404, 'page not found')],
  ['a blocked socket', createNetworkError()],
])('%s', (_description, error) => {
  test('for an hour loses no entry and keeps the order', async () => {
    const sender = createSender().mockRejectedValue(error);
    const outbox = startOutbox(sender);
    await Promise.all([outbox.enqueue('test.note', 'first'), outbox.enqueue('test.note', 'second')]);
    await jest.advanceTimersByTimeAsync(OUTAGE_DURATION_MS);

    sender.mockClear().mockResolvedValue();
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);

    expect(getSentPayloads(sender)).toEqual(['first', 'second']);
  });

  test('for one entry does not block the next', async () => {
    const outbox = startOutbox(({ payload }) => (payload === 'failing' ? Promise.reject(error) : Promise.resolve()));

    await Promise.all([outbox.enqueue('test.note', 'failing'), outbox.enqueue('test.note', 'next')]);
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);

    expect(outbox.state.getState()).toMatchObject({ entries: [{ payload: 'failing' }], failures: [] });
  });
});

test('a pending send does not delay the entries of another queue', async () => {
  const sender = createSender();
  const outbox = startOutbox(sender);
  outbox.registerSender('upload', () => new Promise(() => undefined));

  await Promise.all([outbox.enqueue('upload', 'photo'), outbox.enqueue('test.note', 'note')]);
  await jest.runAllTimersAsync();

  expect(getSentPayloads(sender)).toEqual(['note']);
});

test('a 413 from a proxy moves the entry to the failure list', async () => {
  const outbox = startOutbox(createSender().mockRejectedValue(createResponseError(413, 'Too large')));

  await outbox.enqueue('test.note', 'note');
  await jest.runAllTimersAsync();

  expect(outbox.state.getState().failures).toHaveLength(1);
});

test('lists the rejections that a sender returns', async () => {
  const outbox = startOutbox(() => Promise.resolve([{ payload: 'part', reason: 'Already resolved' }]));

  await outbox.enqueue('test.note', 'whole');
  await jest.runAllTimersAsync();

  expect(outbox.state.getState().failures).toMatchObject([{ payload: 'part', reason: 'Already resolved' }]);
});

test('retryFailure sends a failure again with its id', async () => {
  const sender = createSender().mockRejectedValueOnce(createProblem(403, 'Refused.'));
  const outbox = startOutbox(sender);
  const id = await outbox.enqueue('test.note', 'note');
  await jest.runAllTimersAsync();

  await outbox.retryFailure(id);
  await jest.runAllTimersAsync();

  expect(sender.mock.calls.map(([entry]) => entry.id)).toEqual([id, id]);
  expect(outbox.countUnsentActions()).toBe(0);
});

test('enqueue rejects when the entry cannot be stored', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(startOutbox(createSender(), { storage }).enqueue('test.note', 'note')).rejects.toThrow('Disk full');
});

test('a failed read does not lose the stored entries', async () => {
  const storage = createMemoryStorage();
  await new Outbox({ storage, isServerReachable: () => true, reportError: jest.fn() }).enqueue('test.note', 'stored');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Storage is busy'));
  const sender = createSender();

  await startOutbox(sender, { storage }).enqueue('test.note', 'new');
  await jest.runAllTimersAsync();

  expect(getSentPayloads(sender)).toEqual(['stored', 'new']);
});

test('keeps a copy of data in an unknown format', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('outbox', '{"version":99}');

  await startOutbox(createSender(), { storage }).enqueue('test.note', 'note');

  expect(storage.values.get('outbox.unreadable')).toBe('{"version":99}');
});
