import { screen, waitFor } from '@testing-library/react-native';
import type { RequestHandler } from 'msw';

import { createProblemResponse, http } from '../../../test/InMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp, renderWithProviders } from '../../../test/render';
import { authRoutes } from './routes';

const acceptSignIn = http.post('/auth/login', ({ response }) =>
  response(200).json({ accessToken: 'access', refreshToken: 'refresh' }),
);
const requireCode = http.post('/auth/login', ({ response }) => response(200).json({ totpToken: 'challenge' }));
const startCorporateFlow = http.post('/auth/corporate', ({ response }) =>
  response(200).json({ authorizationUrl: 'https://login.acme.test', flowToken: 'flow' }),
);

function rejectRequest(
  path: '/auth/login' | '/auth/totp' | '/invitations/preview',
  status: number,
  code: string,
  detail: string,
) {
  return http.post(path, ({ response }) => response.untyped(createProblemResponse(status, code, detail)));
}

async function renderSignedOut(...handlers: RequestHandler[]) {
  const app = await renderApp({ isSignedIn: false, features: [authRoutes], handlers });
  await screen.findByText('Sign in to your company');
  return app;
}

async function submitCredentials() {
  await fillField('Work e-mail', ' ada@acme.test ');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

test('sends the credentials with the device name', async () => {
  const app = await renderSignedOut(acceptSignIn);

  await submitCredentials();

  await app.socketServer.waitForConnection();
  expect(await app.server.getRequestBodies('POST', '/auth/login')).toEqual([
    { email: 'ada@acme.test', password: 'correct horse', deviceName: 'Test phone', platform: 'ios' },
  ]);
});

test('shows a rejection and keeps the typed address', async () => {
  await renderSignedOut(rejectRequest('/auth/login', 401, 'invalid_credentials', 'Wrong e-mail or password.'));

  await submitCredentials();

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(/ada@acme.test/);
});

test('sends no credentials to an address that is not a Nocturn server', async () => {
  const app = await renderSignedOut(acceptSignIn);
  await pressButton('Change server');
  await fillField('Server address', 'zabbix.acme.test');

  await submitCredentials();

  expect(await screen.findByText('zabbix.acme.test isn’t a Nocturn server.')).toBeOnTheScreen();
  expect(app.server.getRequests('POST', '/auth/login')).toEqual([]);
});

test('shows "No authorised company" for an account without one', async () => {
  await renderSignedOut(rejectRequest('/auth/login', 403, 'no_authorised_company', 'Ask your admin.'));

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'No authorised company' })).toBeOnTheScreen();
});

test('opens a link only after the sign-in', async () => {
  const app = await renderSignedOut(acceptSignIn);
  app.openLink('nocturn://security');
  app.openLink('nocturn://auth/corporate?code=1');

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'Security' })).toBeOnTheScreen();
});

test('clears a wrong two-step code and shows why', async () => {
  await renderSignedOut(requireCode, rejectRequest('/auth/totp', 400, 'invalid_code', 'That code isn’t right.'));
  await submitCredentials();

  await fillField('6-digit code', '123 456');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('returns to sign-in when the two-step challenge expires', async () => {
  await renderSignedOut(requireCode, rejectRequest('/auth/totp', 401, 'totp_challenge_expired', 'Start again.'));
  await submitCredentials();

  await fillField('6-digit code', '123456');

  expect(await screen.findByText('Start again.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Enter your code')).not.toBeOnTheScreen());
});

test('explains a refusal by the corporate provider', async () => {
  const app = await renderSignedOut(startCorporateFlow);
  app.services.browserSignIn.authorize.mockResolvedValue('nocturn://auth/corporate?error=access_denied');

  await fillField('Work e-mail', 'ada@acme.test');
  await pressButton('Use corporate account');

  expect(await screen.findByText(/sign-in page didn’t let you in/)).toBeOnTheScreen();
});

test('says so when the server cannot mail a reset link', async () => {
  await renderSignedOut(
    http.get('/instance', ({ response }) => response(200).json({ product: 'nocturn', mailConfigured: false })),
  );
  await pressButton('Forgot password?');

  await fillField('Account e-mail', 'ada@acme.test');
  await pressButton('Send reset link');

  expect(await screen.findByText('This server can’t send mail')).toBeOnTheScreen();
});

describe('invitation link', () => {
  test('contacts an unknown server only after confirmation', async () => {
    const app = await renderSignedOut();

    app.openLink('nocturn://invitation/abc?server=https://other.test');

    expect(await screen.findByText('Connect to other.test?')).toBeOnTheScreen();
    expect(app.server.getRequests('GET', '/instance')).toEqual([]);
  });

  test('explains that it has expired', async () => {
    const app = await renderSignedOut(rejectRequest('/invitations/preview', 410, 'link_expired', 'Expired.'));

    app.openLink('nocturn://invitation/abc?server=https://nocturn.test');

    expect(await screen.findByText('This invitation has expired')).toBeOnTheScreen();
  });

  test('does not change the server of a signed-in app', async () => {
    const app = await renderWithProviders(<></>, { features: [authRoutes] });

    app.openLink('nocturn://invitation/abc?server=https://other.test');

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });
});

describe('a redeemed link that Android reports again at launch', () => {
  type App = Awaited<ReturnType<typeof renderSignedOut>>;

  /** An opened `url` would replace the link to Security, which waits for the sign-in. */
  async function expectIgnoredAfterRestart(app: App, url: string) {
    app.restartApp();
    await screen.findByText('Sign in to your company');
    app.openLink('nocturn://security');
    app.openLink(url);
    await submitCredentials();
    expect(await screen.findByRole('heading', { name: 'Security' })).toBeOnTheScreen();
  }

  test('is ignored after a password reset', async () => {
    const url = 'nocturn://password-reset/abc?server=https://nocturn.test';
    const acceptReset = http.post('/auth/password-reset/confirm', ({ response }) => response(204).empty());
    const app = await renderSignedOut(acceptReset, acceptSignIn);
    app.openLink(url);
    await fillField('New password', 'correct horse battery');
    await fillField('Repeat password', 'correct horse battery');
    await pressButton('Save password');
    await screen.findByText(/^Password changed/);

    await expectIgnoredAfterRestart(app, url);
  });

  test('is ignored after an invitation', async () => {
    const url = 'nocturn://invitation/abc?server=https://nocturn.test';
    const invitation = {
      email: 'ada@acme.test',
      companyName: 'Acme',
      role: 'operator',
      allowedSignIn: 'both',
    } as const;
    const app = await renderSignedOut(
      http.post('/invitations/preview', ({ response }) => response(200).json(invitation)),
      http.post('/invitations/accept', ({ response }) => response(200).json(invitation)),
      acceptSignIn,
    );
    app.openLink(url);
    await fillField('Your name', 'Ada Novak');
    await pressButton('Accept invitation');
    await screen.findByText(/^You’ve joined/);

    await expectIgnoredAfterRestart(app, url);
  });
});
