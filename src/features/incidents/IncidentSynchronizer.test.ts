import { focusManager, QueryClient, QueryObserver } from '@tanstack/react-query';

import { buildIncident } from '../../../test/buildIncident';
import { IncidentSynchronizer, POLL_INTERVAL_MS } from './IncidentSynchronizer';
import type { Incident } from './types';

const incident = buildIncident({ status: 'problem' });

/** Observes one incident whose requests stay unanswered until the test resolves them. */
function observeIncident({ isCached } = { isCached: true }) {
  const queryClient = new QueryClient();
  const queryKey = ['get', '/incidents/{id}', incident.id];
  const responders: ((response: Incident) => void)[] = [];
  const queryFn = () => new Promise<Incident>((resolve) => responders.push(resolve));
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: isCached ? incident : undefined }).subscribe(
    jest.fn(),
  );
  const synchronizer = new IncidentSynchronizer(queryClient);
  synchronizer.watchResponses();
  return { synchronizer, responders, getStatus: () => queryClient.getQueryData<Incident>(queryKey)?.status };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test('a change survives the cancellation of a request in flight', async () => {
  const { synchronizer, getStatus } = observeIncident();

  synchronizer.reportChange([{ id: incident.id, status: 'resolved' }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('resolved');
});

test('a response that predates a change does not undo it', async () => {
  const { synchronizer, responders, getStatus } = observeIncident();
  synchronizer.reportChange();
  await jest.advanceTimersByTimeAsync(0);

  synchronizer.reportChange([{ id: incident.id, status: 'resolved' }]);
  responders.at(-1)?.(incident);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('resolved');
});

test('further changes do not restart a slow refetch', async () => {
  const { synchronizer, responders } = observeIncident();
  synchronizer.reportChange();
  await jest.advanceTimersByTimeAsync(0);
  const expectedRequestCount = responders.length;

  synchronizer.reportChange();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(responders).toHaveLength(expectedRequestCount);
});

test('polling finds a change whose event was lost', async () => {
  const { synchronizer, responders, getStatus } = observeIncident();
  responders[0]?.(incident);
  synchronizer.startPolling();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  responders[1]?.({ ...incident, status: 'resolved' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('resolved');
});

test('polling pauses in the background', async () => {
  const { synchronizer, responders } = observeIncident();
  synchronizer.startPolling();
  focusManager.setFocused(false);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(responders).toHaveLength(1);
});

test('a first request that predates the socket is repeated', async () => {
  const { synchronizer, responders, getStatus } = observeIncident({ isCached: false });

  synchronizer.handleSocketConnected();
  await jest.advanceTimersByTimeAsync(0);
  responders[0]?.(incident);
  responders[1]?.({ ...incident, status: 'resolved' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('resolved');
});
