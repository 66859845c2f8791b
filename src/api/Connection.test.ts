import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildCurrentUser } from '../../test/buildCurrentUser';
import { createTestEnvironment } from '../../test/createTestEnvironment';
import { createProblemResponse, http } from '../../test/InMemoryServer';
import { Connection } from './Connection';
import { SessionManager } from './SessionManager';

const createUnauthorizedResponse = () => createProblemResponse(401, 'unauthorized', 'Sign in again.');

/** Follows the server's rule: the previous refresh token returns the same successor, and an older one is rejected. */
class TokenIssuer {
  generation = 1;
  validAccessToken = '';
  lostResponseCount = 0;

  readonly handlers = [
    http.get('/teams', ({ request, response }) =>
      this.isAuthorized(request)
        ? response(200).json({ items: [], nextCursor: null })
        : response.untyped(createUnauthorizedResponse()),
    ),
    http.get('/me', ({ request, response }) =>
      this.isAuthorized(request)
        ? response(200).json(buildCurrentUser())
        : response.untyped(createUnauthorizedResponse()),
    ),
    http.post('/auth/refresh', async ({ request, response }) => {
      const { refreshToken } = await request.json();
      if (refreshToken === `refresh-${this.generation}`) this.generation++;
      if (refreshToken !== `refresh-${this.generation - 1}`) {
        return response.untyped(createProblemResponse(401, 'session_revoked', 'Sign in again.'));
      }
      this.validAccessToken = `access-${this.generation}`;
      if (this.lostResponseCount-- > 0) return response.untyped(HttpResponse.error());
      return response(200).json({ accessToken: this.validAccessToken, refreshToken: `refresh-${this.generation}` });
    }),
  ];

  expireAccessToken(): void {
    this.validAccessToken = '';
  }

  private isAuthorized(request: Request): boolean {
    return request.headers.get('Authorization') === `Bearer ${this.validAccessToken}`;
  }
}

/** The stored access token starts out expired. */
async function createSetup() {
  const issuer = new TokenIssuer();
  const environment = await createTestEnvironment({ handlers: issuer.handlers });
  const sessionManager = new SessionManager(environment.services, () => Promise.resolve());

  async function launchApp() {
    await sessionManager.restore();
    const state = sessionManager.store.getState();
    if (state.status !== 'signedIn') throw new Error(`Session status is ${state.status}, expected signedIn`);
    return new Connection(environment.services, sessionManager, state.session);
  }
  const connection = await launchApp();
  return {
    ...environment,
    issuer,
    connection,
    client: connection.client,
    launchApp,
    getState: sessionManager.store.getState,
  };
}

describe('token refresh', () => {
  test('concurrent 401s share one refresh', async () => {
    const { client, server } = await createSetup();

    await Promise.all(Array.from({ length: 10 }, () => client.GET('/teams')));

    expect(server.getRequests('POST', '/auth/refresh')).toHaveLength(1);
  });

  test('a lost refresh response signs nobody out', async () => {
    const { client, issuer } = await createSetup();
    issuer.lostResponseCount = 1;
    await expect(client.GET('/teams')).rejects.toMatchObject({ code: 'network_error' });

    const { response } = await client.GET('/teams');

    expect(response.status).toBe(200);
  });

  test('the socket reconnects with a new access token after the old one has expired', async () => {
    const { connection, issuer, services, socketServer } = await createSetup();
    const createSocket = jest.spyOn(services, 'createSocket');
    connection.socket.start();
    await socketServer.waitForConnection();

    issuer.expireAccessToken();
    socketServer.disconnectClients();
    await waitFor(() => expect(socketServer.connectionCount).toBe(2));
    connection.socket.stop();

    expect(createSocket).toHaveBeenLastCalledWith('wss://nocturn.test/socket', ['bearer', 'access-3']);
  });

  test('the retry after a refresh repeats the request body', async () => {
    const { client, server } = await createSetup();
    const rejectOnce = http.post(
      '/teams',
      ({ response }) => response.untyped(createProblemResponse(401, 'unauthorized', '')),
      { once: true },
    );
    server.addHandlers(
      rejectOnce,
      http.post('/teams', ({ response }) => response(201).json({ id: '1', name: 'DB', memberIds: [] })),
    );

    await client.POST('/teams', { body: { name: 'DB' } });

    expect(await server.getRequestBodies('POST', '/teams')).toEqual([{ name: 'DB' }, { name: 'DB' }]);
  });

  test.each([
    ['works', false],
    ['rejects every write', true],
  ])('the session survives refreshes and a restart when the secure store %s', async (_description, isWriteRejected) => {
    const { client, issuer, services, launchApp } = await createSetup();
    if (isWriteRejected) jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('Keychain is locked'));
    for (let index = 0; index < 3; index++) {
      await client.GET('/teams');
      issuer.expireAccessToken();
    }

    const { response } = await (await launchApp()).client.GET('/teams');

    expect(response.status).toBe(200);
  });
});

describe('sign-out rules', () => {
  test.each([
    ['a server error', () => createProblemResponse(500, 'internal', 'Try again.')],
    ['a proxy outage', () => new HttpResponse('Bad gateway', { status: 502 })],
    ['a 401 from a proxy', () => new HttpResponse('Authorization required', { status: 401 })],
    ['a rate limit', () => createProblemResponse(429, 'rate_limited', 'Wait.')],
    ['a lost connection', () => HttpResponse.error()],
  ])('%s during the refresh keeps the session', async (_description, createResponse) => {
    const { client, server, getState } = await createSetup();
    server.addHandlers(http.post('/auth/refresh', ({ response }) => response.untyped(createResponse())));

    await expect(client.GET('/teams')).rejects.toThrow();

    expect(getState().status).toBe('signedIn');
  });

  test('a rejected refresh ends the session', async () => {
    const { client, issuer, getState } = await createSetup();
    issuer.generation = 5;

    await expect(client.GET('/teams')).rejects.toThrow();

    expect(getState()).toMatchObject({ status: 'signedOut', notice: { reason: 'revoked' } });
  });

  test.each([
    [401, 'unauthorized', 'expired'],
    [403, 'no_authorised_company', 'no_authorised_company'],
  ])('a persistent %i %s ends the session', async (status, code, reason) => {
    const { client, server, getState } = await createSetup();
    server.addHandlers(http.get('/teams', ({ response }) => response.untyped(createProblemResponse(status, code, ''))));

    await expect(client.GET('/teams')).rejects.toThrow();

    expect(getState()).toMatchObject({ status: 'signedOut', notice: { reason } });
  });

  test('a sign-out while offline erases the tokens and the account storage', async () => {
    const { connection, server, services } = await createSetup();
    await connection.storage.setItem('draft', 'Restarting the database');
    server.isReachable = false;

    await connection.signOut();
    await connection.storage.setItem('lateWrite', 'Cached incident');

    expect([...services.secureStore.values.keys(), ...services.storage.values.keys()]).toEqual(['serverUrl']);
  });
});

describe('online state', () => {
  test('an unreachable server turns it offline', async () => {
    const { connection, server } = await createSetup();
    server.isReachable = false;

    await expect(connection.client.GET('/me')).rejects.toThrow();

    await waitFor(() => expect(connection.connectivity.store.getState().isOnline).toBe(false));
  });

  test('a server without its database turns it offline', async () => {
    const { connection, server } = await createSetup();
    const createOutageResponse = () => createProblemResponse(503, 'unavailable', 'Try again.');
    server.addHandlers(
      http.get('/me', ({ response }) => response.untyped(createOutageResponse())),
      http.get('/readyz', ({ response }) => response.untyped(createOutageResponse())),
    );

    await expect(connection.client.GET('/me')).rejects.toThrow();

    await waitFor(() => expect(connection.connectivity.store.getState().isOnline).toBe(false));
  });

  test('an answer outweighs the failure of an earlier probe', async () => {
    const { connection, server } = await createSetup();
    server.isReachable = false;

    const probe = connection.connectivity.checkNow();
    connection.connectivity.reportContact();
    await probe;

    expect(connection.connectivity.store.getState().isOnline).toBe(true);
  });

  test('one failed request leaves it online while the probe succeeds', async () => {
    const { connection, server } = await createSetup();
    server.addHandlers(http.get('/me', ({ response }) => response.untyped(HttpResponse.error())));

    await expect(connection.client.GET('/me')).rejects.toThrow();

    await waitFor(() => expect(server.getRequests('GET', '/readyz')).toHaveLength(1));
    expect(connection.connectivity.store.getState().isOnline).toBe(true);
  });
});
