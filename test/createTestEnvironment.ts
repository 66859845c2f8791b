import type { RequestHandler } from 'msw';

import type { Schemas } from '../src/api';
import { SessionManager } from '../src/api/SessionManager';
import { buildCurrentUser, buildPermissions } from './buildCurrentUser';
import { createFakeServices } from './createFakeServices';
import { FakeSocketServer } from './FakeSocketServer';
import { http, InMemoryServer, SERVER_URL } from './InMemoryServer';

export interface EnvironmentOptions {
  handlers?: RequestHandler[];
  user?: Partial<Schemas['Me']>;
  /** Granted for all sources. The default is every permission. */
  permissions?: Schemas['PermissionKey'][];
  isSignedIn?: boolean;
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** Creates the fake device and servers. They outlive a render, so a test can restart the app on them. */
export async function createTestEnvironment(options: EnvironmentOptions = {}) {
  const { handlers = [], permissions, isSignedIn = true } = options;
  const user = buildCurrentUser({
    ...(permissions && { permissions: buildPermissions(permissions) }),
    ...options.user,
  });
  const server = new InMemoryServer([
    ...handlers,
    http.get('/readyz', ({ response }) => response(200).json({ redisReachable: true })),
    http.get('/instance', ({ response }) => response(200).json({ product: 'nocturn', mailConfigured: true })),
    http.get('/me', ({ response }) => response(200).json(user)),
  ]);
  const socketServer = new FakeSocketServer();
  const services = createFakeServices(server, socketServer);

  if (isSignedIn) {
    const sessionManager = new SessionManager(services, () => Promise.resolve());
    await sessionManager.signIn(SERVER_URL, { accessToken: 'access-1', refreshToken: 'refresh-1' });
  }
  return { server, socketServer, services, user };
}
