import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlertHandlers, buildListener, type AlertServerState } from '../../../test/buildAlerts';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import type { AlertPermission } from '../../services/alerts';
import { listenersRoutes } from './routes';

async function renderListeners(state: Partial<AlertServerState>, status: AlertPermission['status'] = 'granted') {
  const environment = await createTestEnvironment({ handlers: buildAlertHandlers(state) });
  environment.services.alerts.state.permission.status = status;
  return renderScreen('Listeners', undefined, { environment, features: [listenersRoutes] });
}

test('offers a new user a "High and up" listener that bundles storms', async () => {
  const app = await renderListeners({ listeners: [] });

  await pressButton('Turn on “High and up”');

  expect(await screen.findByText('1 listener is on')).toBeOnTheScreen();
  expect(await app.server.getRequestBodies('POST', '/listeners')).toEqual([
    expect.objectContaining({ rule: expect.objectContaining({ minSeverity: 4 }), bundleStorms: true }),
  ]);
});

test('switching off the last listener warns that nothing will alert', async () => {
  await renderListeners({});

  await pressControl('switch', 'Databases');

  expect(await screen.findByText('No listener is on')).toBeOnTheScreen();
});

test('a switch returns to its position when the change fails', async () => {
  const app = await renderListeners({});
  app.server.addHandlers(
    http.patch('/listeners/{id}/subscription', ({ response }) =>
      response.untyped(createProblemResponse(500, 'internal', 'Try again.')),
    ),
  );

  await pressControl('switch', 'Databases');

  await screen.findByText('Couldn’t change “Databases”');
  expect(await screen.findByRole('switch', { name: 'Databases', checked: true })).toBeOnTheScreen();
});

test('a recipient overrides the urgency of a shared listener', async () => {
  const shared = buildListener({ isOwner: false, ownerName: 'Priya Nair', scope: 'company' });
  const app = await renderListeners({ listeners: [shared] });
  fireEvent.press(await screen.findByText('High and up · by Priya Nair'));

  await pressControl('radio', 'Low');

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('PATCH', `/listeners/${shared.id}/subscription`)).toEqual([
      { urgency: 'low' },
    ]),
  );
});

test('says that background alerts are not set up without a relay', async () => {
  await renderListeners({ readiness: { relayStatus: 'not_configured' } });

  expect(await screen.findByText('Background alerts are not set up')).toBeOnTheScreen();
});

describe('notification permission', () => {
  test('is requested when the first listener is turned on, and the phone then registers', async () => {
    const app = await renderListeners({ listeners: [] }, 'undetermined');
    await screen.findByText('Choose what wakes you');
    expect(app.services.alerts.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on “High and up”');

    await waitFor(async () =>
      expect(await app.server.getRequestBodies('PUT', '/push-device')).toContainEqual({
        platform: 'ios',
        token: 'token-1',
        allowsCriticalAlerts: true,
      }),
    );
    expect(app.services.alerts.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('links to the system settings when denied', async () => {
    const app = await renderListeners({}, 'denied');

    fireEvent.press(await screen.findByText('Notifications are off for Nocturn'));

    expect(app.services.alerts.openNotificationSettings).toHaveBeenCalled();
  });

  test('removes the registration when denied, so that the server mails instead', async () => {
    const app = await renderListeners({}, 'denied');

    await waitFor(() => expect(app.server.getRequests('DELETE', '/push-device')).not.toHaveLength(0));
  });

  test('is read again on the return from the system settings', async () => {
    const app = await renderListeners({}, 'denied');
    await screen.findByText('Notifications are off for Nocturn');

    act(() => app.services.appState.emit('background'));
    app.services.alerts.state.permission = { status: 'granted', canOverrideDoNotDisturb: true };
    act(() => app.services.appState.emit('active'));

    await screen.findByText('1 listener is on');
    await waitFor(() => expect(app.server.getRequests('PUT', '/push-device')).not.toHaveLength(0));
  });
});

test('registers a changed push token', async () => {
  const app = await renderListeners({});
  await waitFor(() => expect(app.server.getRequests('PUT', '/push-device')).not.toHaveLength(0));

  app.services.alerts.getPushToken.mockResolvedValue('token-2');
  act(() => app.services.alerts.tokenChanges.emit());

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('PUT', '/push-device')).toContainEqual({
      platform: 'ios',
      token: 'token-2',
      allowsCriticalAlerts: true,
    }),
  );
});
