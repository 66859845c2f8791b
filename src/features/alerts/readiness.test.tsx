import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Text } from 'react-native';

import { buildAlertHandlers, HEALTHY_SOURCE, type AlertServerState } from '../../../test/buildAlerts';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { http } from '../../../test/InMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen, renderWithProviders } from '../../../test/render';
import type { FeatureRoutes } from '../../navigation/types';
import type { AlertPermission } from '../../services/alerts';
import { listenersRoutes } from '../listeners/routes';
import { AlertBell } from './components/AlertBell';
import { alertsRoutes } from './routes';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

const READY_TEXT = 'Yes, alerts can reach you';
const StatusScreen = () => <Text>Status</Text>;
const statusRoutes: FeatureRoutes = { screens: [{ name: 'ConnectionStatus', component: StatusScreen }] };
// Without its effects, the listeners feature leaves the permission request to the readiness screen.
const features = [{ screens: listenersRoutes.screens }, alertsRoutes, statusRoutes];
const receivedTest = { sentAt: '2026-01-05T03:00:00Z', receivedAt: '2026-01-05T03:00:01Z' };

function createEnvironment(state: Partial<AlertServerState> = {}) {
  const handlers = buildAlertHandlers({ ...state, readiness: { lastTest: receivedTest, ...state.readiness } });
  return createTestEnvironment({ handlers, permissions: ['view'] });
}

async function renderReadiness(state?: Partial<AlertServerState>, permission?: Partial<AlertPermission>) {
  const environment = await createEnvironment(state);
  Object.assign(environment.services.alerts.state.permission, permission);
  return renderScreen('Readiness', undefined, { environment, features });
}

async function pressOnlyFix(label: string) {
  await screen.findByText('1 problem to fix');
  await pressButton(label);
}

test('answers yes when every check passes', async () => {
  await renderReadiness();

  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen();
});

test('does not answer yes from cached results while offline', async () => {
  const app = await renderReadiness();
  await screen.findByText(READY_TEXT);

  app.setOnline(false);

  expect(await screen.findByText('Can’t check while offline')).toBeOnTheScreen();
});

test('advises a Focus exception, and counts no problem, in a build without critical alerts', async () => {
  await renderReadiness({}, { canOverrideDoNotDisturb: false, isOverrideUnsupported: true });

  await screen.findByText(READY_TEXT);
  expect(screen.getByText(/Allow Nocturn under Settings › Focus/)).toBeOnTheScreen();
});

describe('each failure has its fix', () => {
  test('permission not yet requested', async () => {
    await renderReadiness({}, { status: 'undetermined' });

    await pressOnlyFix('Allow notifications');

    await screen.findByText('Registered for push');
    expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['permission denied', { status: 'denied' as const }],
    ['sound off', { isSoundOff: true }],
  ])('%s', async (_name, permission) => {
    const app = await renderReadiness({}, permission);

    await pressOnlyFix('Open Settings');

    expect(app.services.alerts.openNotificationSettings).toHaveBeenCalled();
  });

  test('Do Not Disturb silences a critical listener', async () => {
    const app = await renderReadiness({}, { canOverrideDoNotDisturb: false });

    await pressOnlyFix('Allow critical alerts');

    expect(app.services.alerts.openDoNotDisturbSettings).toHaveBeenCalled();
  });

  test('phone not registered', async () => {
    const environment = await createEnvironment();
    environment.services.alerts.getPushToken.mockRejectedValue(new Error('Push service unreachable'));
    await renderScreen('Readiness', undefined, { environment, features });
    await pressOnlyFix('Register this phone');
    await screen.findByText('Push service unreachable');

    environment.services.alerts.getPushToken.mockResolvedValue('token-1');
    await pressOnlyFix('Register this phone');

    expect(await screen.findByText('Registered for push')).toBeOnTheScreen();
  });

  test('no relay', async () => {
    await renderReadiness({ readiness: { relayStatus: 'not_configured' } });

    await pressOnlyFix('Copy a note for your admin');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('PUSH_RELAY_URL'));
  });

  test.each([
    ['failing relay', { relayStatus: 'failing' as const }],
    ['test that never arrived', { lastTest: { sentAt: '2026-01-05T03:00:00Z' } }],
  ])('%s', async (_name, readiness) => {
    const app = await renderReadiness({ readiness });

    await pressOnlyFix('Send a test');

    await waitFor(async () =>
      expect(await app.server.getRequestBodies('POST', '/notifications/test')).toEqual([
        { urgency: 'critical', tone: 'siren' },
      ]),
    );
  });

  test('no active listener', async () => {
    await renderReadiness({ listeners: [] });

    await pressOnlyFix('Open listeners');

    expect(await screen.findByText('Choose what wakes you')).toBeOnTheScreen();
  });

  test.each([
    ['source that is down', [{ ...HEALTHY_SOURCE, linkStatus: 'down' as const }]],
    ['no source', []],
  ])('%s', async (_name, sources) => {
    await renderReadiness({ sources });

    await pressOnlyFix('See connection status');

    expect(await screen.findByText('Status')).toBeOnTheScreen();
  });
});

test('a lead sees which team members cannot be reached', async () => {
  const member = {
    userId: '1',
    displayName: 'Aiko',
    hasPushDevice: false,
    hasActiveListener: true,
    canViewSources: true,
  };
  const team = http.get('/alert-readiness/team', ({ response }) =>
    response(200).json({ items: [member], nextCursor: null }),
  );

  await renderScreen('Readiness', undefined, { handlers: [team, ...buildAlertHandlers()], features });

  await screen.findByText('Your team · 1 unreachable');
  expect(screen.getByText('No phone')).toBeOnTheScreen();
});

describe('the bell', () => {
  test('counts the problems and opens the checks', async () => {
    const environment = await createEnvironment({ readiness: { relayStatus: 'failing' } });
    await renderWithProviders(<AlertBell />, { environment, features });

    await pressButton('Alerts: 1 problem');

    expect(await screen.findByText('You could miss an alert')).toBeOnTheScreen();
  });

  test('says when no listener is on', async () => {
    await renderWithProviders(<AlertBell />, { environment: await createEnvironment({ listeners: [] }), features });

    expect(await screen.findByRole('button', { name: 'Listeners: none is on' })).toBeOnTheScreen();
  });
});
