import type { Schemas } from '../src/api';
import { CURRENT_USER_ID } from './buildCurrentUser';
import { SOURCE_ID } from './buildIncident';
import { http } from './InMemoryServer';

export function buildListener(overrides: Partial<Schemas['Listener']> = {}): Schemas['Listener'] {
  return {
    id: crypto.randomUUID(),
    ownerId: CURRENT_USER_ID,
    ownerName: 'Ada Novak',
    isOwner: true,
    name: 'Databases',
    rule: { minSeverity: 4 },
    ruleSummary: 'High and up',
    urgency: 'critical',
    tone: 'siren',
    notifyOnResolve: false,
    bundleStorms: true,
    scope: 'private',
    escalationSteps: [],
    active: true,
    state: 'listening',
    effectiveUrgency: 'critical',
    effectiveTone: 'siren',
    subscriberNames: [],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Schemas['NotificationEvent']> = {}): Schemas['NotificationEvent'] {
  return {
    notificationId: crypto.randomUUID(),
    kind: 'incident',
    title: 'Disk is full',
    body: 'High · db-01',
    urgency: 'critical',
    tone: 'siren',
    incidentId: crypto.randomUUID(),
    canAcknowledge: true,
    ...overrides,
  };
}

export const HEALTHY_SOURCE: Schemas['Source'] = {
  id: SOURCE_ID,
  kind: 'monitor',
  name: 'Zabbix Oslo',
  linkStatus: 'ok',
  lastPollAt: '2026-01-05T03:00:00Z',
  lastEventAt: null,
};

export interface AlertServerState {
  listeners: Schemas['Listener'][];
  sources: Schemas['Source'][];
  readiness: Partial<Schemas['AlertReadiness']>;
}

/** A server on which everything works unless `overrides` says otherwise. It keeps listeners and the registration. */
export function buildAlertHandlers(overrides: Partial<AlertServerState> = {}) {
  const { sources = [HEALTHY_SOURCE], readiness } = overrides;
  let { listeners = [buildListener()] } = overrides;
  let isDeviceRegistered = false;

  function storeListener(id: string, changes: Partial<Schemas['Listener']>) {
    const stored = { ...(listeners.find((listener) => listener.id === id) ?? buildListener({ id })), ...changes };
    listeners = [...listeners.filter((listener) => listener.id !== id), stored];
    return stored;
  }

  return [
    http.get('/listeners', ({ response }) => response(200).json({ items: listeners, nextCursor: null })),
    http.post('/listeners', async ({ request, response }) =>
      response(201).json(storeListener(crypto.randomUUID(), await request.json())),
    ),
    http.put('/listeners/{id}', async ({ params, request, response }) =>
      response(200).json(storeListener(params.id, await request.json())),
    ),
    http.delete('/listeners/{id}', ({ params, response }) => {
      listeners = listeners.filter(({ id }) => id !== params.id);
      return response(204).empty();
    }),
    http.patch('/listeners/{id}/subscription', async ({ params, request, response }) => {
      const { active = true, pausedUntil } = await request.json();
      const state = pausedUntil ? 'paused' : active ? 'listening' : 'off';
      return response(200).json(storeListener(params.id, { active: state === 'listening', state, pausedUntil }));
    }),
    http.put('/push-device', ({ response }) => {
      isDeviceRegistered = true;
      return response(204).empty();
    }),
    http.delete('/push-device', ({ response }) => {
      isDeviceRegistered = false;
      return response(204).empty();
    }),
    http.get('/alert-readiness', ({ response }) =>
      response(200).json({ relayStatus: 'ok', isMailConfigured: true, isDeviceRegistered, ...readiness }),
    ),
    http.post('/notifications/test', ({ response }) => response(204).empty()),
    http.put('/notifications/{id}/receipt', ({ response }) => response(204).empty()),
    http.get('/sources', ({ response }) => response(200).json({ items: sources, nextCursor: null })),
  ];
}
