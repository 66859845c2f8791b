import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import type { Services } from '../services/types';
import { parseJson } from '../utils/parseJson';
import { eraseAccountStorage } from './accountStorage';

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';
const SIGN_OUT_NOTICE_KEY = 'signOutNotice';

const sessionSchema = z.object({
  /** Identifies this sign-in on the device and scopes its cache and outbox. */
  storageId: z.string(),
  serverUrl: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

const signOutNoticeSchema = z.object({
  reason: z.enum(['revoked', 'password_changed', 'no_authorised_company', 'expired']),
  unsentActionCount: z.number(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;
export type SignOutNotice = z.infer<typeof signOutNoticeSchema>;
export type SignOutReason = SignOutNotice['reason'];

export type SessionState =
  | { status: 'restoring' | 'unreadable' }
  | { status: 'signedOut'; serverUrl: string; notice?: SignOutNotice }
  /** `session` holds the tokens as of the sign-in or the launch. `confirmationSecret` comes with a new sign-in. */
  | { status: 'signedIn'; session: Session; confirmationSecret?: string };

/** Owns the stored session and the transitions between signed in and signed out. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  private erasure: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly eraseFeatureData: () => Promise<unknown>,
  ) {}

  /** Loads the stored session. A read error keeps it stored, and a later call tries again. */
  async restore(): Promise<void> {
    try {
      this.store.setState(await this.readStoredState(), true);
    } catch (error) {
      this.services.crashReporter.reportError(error);
      this.store.setState({ status: 'unreadable' }, true);
    }
  }

  async signIn(serverUrl: string, { accessToken, refreshToken }: Tokens, confirmationSecret?: string): Promise<void> {
    const session = { storageId: randomUUID(), serverUrl, accessToken, refreshToken };
    await this.erasure;
    await this.services.storage.setItem(SERVER_URL_KEY, serverUrl);
    await this.services.storage.removeItem(SIGN_OUT_NOTICE_KEY);
    await this.services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
    this.store.setState({ status: 'signedIn', session, confirmationSecret }, true);
  }

  isCurrent(session: Session): boolean {
    const state = this.store.getState();
    return state.status === 'signedIn' && state.session.storageId === session.storageId;
  }

  async saveTokens(session: Session, tokens: Tokens): Promise<void> {
    if (!this.isCurrent(session)) return;
    await this.services.secureStore.setItem(SESSION_KEY, JSON.stringify({ ...session, ...tokens }));
  }

  /** Erases everything that belongs to `session`. `notice` explains a sign-out that the user did not ask for. */
  async signOut(session: Session, notice?: SignOutNotice): Promise<void> {
    if (!this.isCurrent(session)) return;
    this.store.setState({ status: 'signedOut', serverUrl: session.serverUrl, notice }, true);
    this.erasure = this.eraseSessionData(notice);
    await this.erasure;
  }

  private async eraseSessionData(notice?: SignOutNotice): Promise<void> {
    const { secureStore, storage, crashReporter } = this.services;
    const results = await Promise.allSettled([
      notice && storage.setItem(SIGN_OUT_NOTICE_KEY, JSON.stringify(notice)),
      secureStore.removeItem(SESSION_KEY),
      eraseAccountStorage(storage),
      this.eraseFeatureData(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') crashReporter.reportError(result.reason);
    }
  }

  private async readStoredState(): Promise<SessionState> {
    const { secureStore, storage, settings } = this.services;
    const serverUrl = await storage.getItem(SERVER_URL_KEY);
    // The iOS keychain outlives an uninstall. A session without a stored server URL is from an earlier installation.
    if (serverUrl === null) return { status: 'signedOut', serverUrl: settings.defaultServerUrl };

    const session = sessionSchema.safeParse(parseJson(await secureStore.getItem(SESSION_KEY))).data;
    if (session) return { status: 'signedIn', session };

    const notice = signOutNoticeSchema.safeParse(parseJson(await storage.getItem(SIGN_OUT_NOTICE_KEY))).data;
    return { status: 'signedOut', serverUrl, notice };
  }
}
