import createQueryApi from 'openapi-react-query';

import type { KeyValueStore, Services, SocketTransport } from '../services/types';
import { createAccountStorage } from './accountStorage';
import { ApiError } from './ApiError';
import { Authorizer } from './Authorizer';
import { Connectivity } from './Connectivity';
import { createApiClient, createPublicClient, getData, sendRequest } from './http';
import { Outbox } from './Outbox';
import { createQueryClient } from './queryCache';
import type { Session, SessionManager, SignOutReason } from './SessionManager';
import { SocketClient } from './SocketClient';
import type { ApiClient, QueryApi } from './types';

/** Everything that talks to the server for one session. A sign-out discards it. */
export class Connection {
  readonly serverUrl: string;
  readonly client: ApiClient;
  readonly api: QueryApi;
  readonly queryClient = createQueryClient();
  /** Erased at sign-out. */
  readonly storage: KeyValueStore;
  readonly authorizer: Authorizer;
  readonly connectivity: Connectivity;
  readonly socket: SocketClient;
  readonly outbox: Outbox;
  private isSigningOut = false;

  constructor(
    private readonly services: Services,
    private readonly sessionManager: SessionManager,
    private readonly session: Session,
  ) {
    const publicClient = createPublicClient(session.serverUrl, services.fetch);
    this.serverUrl = session.serverUrl;
    this.client = createApiClient(session.serverUrl, (request) => this.sendAuthorizedRequest(request));
    this.api = createQueryApi(this.client);
    this.storage = createAccountStorage(services.storage, session.storageId, () => sessionManager.isCurrent(session));
    // Unlike /healthz, it fails while the database is down, when the cached data is as stale as without a network.
    this.connectivity = new Connectivity(() => publicClient.GET('/readyz'));
    this.outbox = new Outbox({
      storage: this.storage,
      isServerReachable: () => this.connectivity.store.getState().isOnline,
      reportError: (error) => services.crashReporter.reportError(error),
    });
    this.authorizer = new Authorizer({
      tokens: session,
      requestTokens: (refreshToken) => getData(publicClient.POST('/auth/refresh', { body: { refreshToken } })),
      saveTokens: (tokens) => sessionManager.saveTokens(session, tokens),
      onSessionEnd: (reason) => this.endSession(reason),
    });
    this.socket = new SocketClient({
      openTransport: () => this.openSocketTransport(),
      onFrame: () => this.connectivity.reportContact(),
      onDisconnect: () => this.connectivity.reportFailure(),
    });
  }

  /** Signs out at the user's request. It also succeeds while the server is unreachable. */
  async signOut(): Promise<void> {
    this.isSigningOut = true;
    await this.client.POST('/auth/logout').catch(() => undefined);
    await this.sessionManager.signOut(this.session);
  }

  /** Signs out because the server ended the session, and leaves a notice for the sign-in screen. */
  endSession(reason: SignOutReason): void {
    if (this.isSigningOut) return;
    void this.sessionManager.signOut(this.session, { reason, unsentActionCount: this.outbox.countUnsentActions() });
  }

  private async sendAuthorizedRequest(request: Request): Promise<Response> {
    try {
      const response = await this.authorizer.runAuthorized((accessToken) => {
        request.headers.set('Authorization', `Bearer ${accessToken}`);
        return sendRequest(this.services.fetch, request);
      });
      this.connectivity.reportContact();
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.isTransient) this.connectivity.reportFailure();
      throw error;
    }
  }

  private async openSocketTransport(): Promise<SocketTransport> {
    // A failed handshake hides its status, so an HTTP call first refreshes the token or detects a revoked session.
    await this.client.GET('/me');
    const socketUrl = `${this.serverUrl.replace(/^http/, 'ws')}/socket`;
    return this.services.createSocket(socketUrl, ['bearer', this.authorizer.accessToken]);
  }
}
