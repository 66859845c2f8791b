import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import { confirmAction } from '../../components/confirm';
import { showToast } from '../../components/toast';
import { authRoutes } from './routes';

const PASSWORD = 'correct horse';
const SPARE_PHONE = {
  id: 'spare',
  deviceName: 'Spare phone',
  platform: 'android',
  createdAt: '2026-01-01T00:00:00Z',
  lastSeenAt: '2026-01-02T00:00:00Z',
  isCurrent: false,
};

const handlers = [
  http.get('/sessions', ({ response }) => response(200).json({ items: [SPARE_PHONE], nextCursor: null })),
  http.delete('/sessions/{id}', ({ response }) => response(204).empty()),
  http.post('/me/confirmation-secret', ({ response }) => response(200).json({ confirmationSecret: 'secret' })),
  http.post('/auth/step-up', async ({ request, response }) => {
    const { password, confirmationSecret } = await request.json();
    if (password === PASSWORD) return response(200).json({ stepUpToken: 'by-password' });
    if (confirmationSecret === 'secret') return response(200).json({ stepUpToken: 'by-biometrics' });
    return response.untyped(createProblemResponse(403, 'confirmation_failed', 'That password isn’t right.'));
  }),
];

async function renderWithBiometricUnlock() {
  const environment = await createTestEnvironment({ handlers });
  environment.services.biometrics.getAvailability.mockResolvedValue('available');
  const app = await renderScreen('Security', undefined, { environment, features: [authRoutes] });
  await pressControl('switch', 'Biometric unlock');
  await fillField('Account password', PASSWORD);
  await pressButton('Confirm');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true });
  return app;
}

async function renderLockScreen() {
  const app = await renderWithBiometricUnlock();
  app.services.biometrics.readSecret.mockResolvedValueOnce({ status: 'cancelled' });
  app.restartApp();
  await screen.findByText('Nocturn is locked');
  await waitFor(() => expect(app.services.biometrics.readSecret).toHaveBeenCalled());
  return app;
}

describe('step-up', () => {
  test('a wrong password revokes nothing and keeps the session', async () => {
    const app = await renderScreen('Security', undefined, { handlers, features: [authRoutes] });
    await pressButton('Revoke Spare phone');

    await fillField('Account password', 'wrong');
    await pressButton('Confirm');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(app.server.getRequests('DELETE', '/sessions/spare')).toEqual([]);
  });

  test('biometrics confirm without the password', async () => {
    const app = await renderWithBiometricUnlock();

    await pressButton('Revoke Spare phone');

    await screen.findByText('Spare phone was signed out');
    expect(app.server.getRequests('DELETE', '/sessions/spare')[0]?.headers.get('X-Step-Up-Token')).toBe(
      'by-biometrics',
    );
  });

  test('a biometric lockout falls back to the password', async () => {
    const app = await renderWithBiometricUnlock();
    app.services.biometrics.readSecret.mockResolvedValue({ status: 'failed' });

    await pressButton('Revoke Spare phone');

    expect(await screen.findByLabelText('Account password')).toBeOnTheScreen();
  });

  test('an account without a password is offered the corporate sign-in', async () => {
    await renderScreen('Security', undefined, { handlers, features: [authRoutes], user: { hasPassword: false } });

    await pressButton('Revoke Spare phone');

    expect(await screen.findByRole('button', { name: 'Use corporate account' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Account password')).toBeNull();
  });
});

describe('lock', () => {
  test('the switch is disabled while no biometrics are enrolled', async () => {
    const environment = await createTestEnvironment({ handlers });
    environment.services.biometrics.getAvailability.mockResolvedValue('notEnrolled');

    await renderScreen('Security', undefined, { environment, features: [authRoutes] });

    await screen.findByText(/Add a face or fingerprint/);
    expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
  });

  test('the app switcher shows no content', async () => {
    const app = await renderWithBiometricUnlock();

    act(() => app.services.appState.emit('inactive'));

    expect(screen.getByTestId('brand-cover')).toBeOnTheScreen();
    expect(screen.queryByText('Spare phone')).toBeNull();
    expect(app.services.appSwitcher.setContentHidden).toHaveBeenLastCalledWith(true);
  });

  test('a launch stays locked until a biometric prompt succeeds', async () => {
    await renderLockScreen();
    expect(screen.queryByText('Spare phone')).toBeNull();

    await pressButton('Unlock');

    expect(await screen.findByText('Spare phone')).toBeOnTheScreen();
  });

  test.each([
    ['background', 2],
    ['inactive', 1],
  ] as const)('a return from the %s state brings the prompt count to %i', async (appState, expectedPromptCount) => {
    const app = await renderLockScreen();
    app.services.biometrics.readSecret.mockResolvedValue({ status: 'cancelled' });

    act(() => app.services.appState.emit(appState));
    act(() => app.services.appState.emit('active'));

    expect(app.services.biometrics.readSecret).toHaveBeenCalledTimes(expectedPromptCount);
  });

  test('a toast is not read out under the lock screen', async () => {
    await renderLockScreen();

    act(() => showToast('Zabbix refused your message'));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Zabbix refused your message');
  });

  test('an error from under the lock screen is shown after the unlock', async () => {
    await renderLockScreen();
    act(() => showToast('Zabbix refused your acknowledgment', { kind: 'error' }));
    act(() => showToast('1 incident acknowledged'));
    expect(screen.queryByText(/Zabbix refused/, { includeHiddenElements: true })).toBeNull();

    await pressButton('Unlock');

    expect(await screen.findByText('Zabbix refused your acknowledgment')).toBeOnTheScreen();
  });

  test('the lock screen does not show a dialog of the locked content', async () => {
    await renderLockScreen();
    act(() => void confirmAction({ title: 'Remove Ben?', confirmLabel: 'Remove' }));

    await pressButton('Use password');

    await screen.findByLabelText('Account password');
    expect(screen.queryByText('Remove Ben?')).toBeNull();
  });

  test('a changed enrolment requires the password, then stores a new secret', async () => {
    const app = await renderWithBiometricUnlock();
    await app.services.biometrics.deleteSecret();
    app.restartApp();
    await screen.findByText(/biometrics on this phone have changed/);

    await pressButton('Use password');
    await fillField('Account password', PASSWORD);
    await pressButton('Unlock with password');

    await waitFor(() => expect(app.services.biometrics.storeSecret).toHaveBeenCalledTimes(2));
  });
});
