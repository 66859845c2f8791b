import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildAlert } from '../../../test/buildAlerts';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import type { FeatureRoutes, ScreenProps } from '../../navigation/types';
import type { AlertResponse } from '../../services/alerts';
import { useAppLock } from '../auth/hooks/useAppLock';
import { incidentsRoutes } from '../incidents/routes';
import { alertsRoutes } from './routes';

const alert = buildAlert();

function IncidentScreen({ route }: ScreenProps<'IncidentDetail'>) {
  return <Text>Incident {route.params.incidentId}</Text>;
}

const detailRoutes: FeatureRoutes = {
  screens: [{ name: 'IncidentDetail', component: IncidentScreen, path: 'incidents/:incidentId' }],
};

function EnableLockButton() {
  const appLock = useAppLock();
  return (
    <Text role="button" onPress={() => void appLock.enable('secret')}>
      Enable lock
    </Text>
  );
}

async function launchApp(launchResponse?: AlertResponse) {
  const environment = await createTestEnvironment();
  environment.services.alerts.state.launchResponse = launchResponse;
  return renderWithProviders(<EnableLockButton />, {
    environment,
    features: [incidentsRoutes, alertsRoutes, detailRoutes],
  });
}

test('a tap opens the incident from a cold start', async () => {
  await launchApp({ alert, action: 'open' });

  expect(await screen.findByText(`Incident ${alert.incidentId}`)).toBeOnTheScreen();
});

test('an Acknowledge that a cold start reports twice is sent once', async () => {
  const response: AlertResponse = { alert, action: 'acknowledge' };
  const app = await launchApp(response);

  act(() => app.services.alerts.responses.emit(response));
  act(() => app.services.alerts.responses.emit({ alert, action: 'reply', text: 'On it' }));

  await waitFor(() => expect(app.server.getRequests('POST', `/incidents/${alert.incidentId}/actions`)).toHaveLength(1));
  expect(await app.server.getRequestBodies('POST', '/incidents/ack')).toMatchObject([{ ids: [alert.incidentId] }]);
});

test('a Reply made offline is sent on reconnect', async () => {
  const app = await launchApp();
  app.setOnline(false);
  act(() => app.services.alerts.responses.emit({ alert, action: 'reply', text: ' On it ' }));
  await screen.findByText(`Incident ${alert.incidentId}`);

  app.setOnline(true);

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('POST', `/incidents/${alert.incidentId}/actions`)).toMatchObject([
      { action: 'message', message: 'On it' },
    ]),
  );
});

test('an Acknowledge waits for the unlock and survives a kill before it', async () => {
  const app = await launchApp();
  await pressButton('Enable lock');
  await waitFor(() => expect([...app.services.storage.values.keys()].join()).toContain('biometricUnlock'));
  app.services.biometrics.readSecret.mockResolvedValue({ status: 'cancelled' });
  app.services.alerts.state.launchResponse = { alert, action: 'acknowledge' };
  app.restartApp();
  await waitFor(() => expect(app.services.alerts.state.launchResponse).toBeUndefined());
  app.restartApp();
  await screen.findByText('Nocturn is locked');
  expect(app.server.getRequests('POST', '/incidents/ack')).toHaveLength(0);

  app.services.biometrics.readSecret.mockResolvedValue({ status: 'success', secret: 'secret' });
  await pressButton('Unlock');

  await waitFor(async () =>
    expect(await app.server.getRequestBodies('POST', '/incidents/ack')).toMatchObject([{ ids: [alert.incidentId] }]),
  );
});

test('a revoked session leaves no notification on the phone', async () => {
  const app = await launchApp();
  app.services.alerts.state.deliveredAlerts = [alert];

  await app.socketServer.emit('session.revoked', { reason: 'revoked' });

  await waitFor(() => expect(app.services.alerts.state.deliveredAlerts).toEqual([]));
});
