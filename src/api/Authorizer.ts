import { ApiError, hasErrorCode } from './ApiError';
import type { SignOutReason, Tokens } from './SessionManager';

export const NO_COMPANY_CODE = 'no_authorised_company';

export interface AuthorizerOptions {
  tokens: Tokens;
  requestTokens: (refreshToken: string) => Promise<Tokens>;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onSessionEnd: (reason: SignOutReason) => void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.isFromServer;
}

/** Supplies the access token, refreshes it, and decides which failures end the session. */
export class Authorizer {
  private tokens: Tokens;
  private pendingRefresh?: Promise<void>;

  constructor(private readonly options: AuthorizerOptions) {
    this.tokens = options.tokens;
  }

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  /** Calls `operation`. If it rejects with a 401 ApiError, refreshes the tokens and calls it once more. */
  async runAuthorized<Result>(operation: (accessToken: string) => Promise<Result>): Promise<Result> {
    try {
      return await this.runWithRefresh(operation);
    } catch (error) {
      if (hasErrorCode(error, NO_COMPANY_CODE)) this.options.onSessionEnd(NO_COMPANY_CODE);
      else if (hasErrorCode(error, 'session_revoked')) this.options.onSessionEnd('revoked');
      else if (isUnauthorized(error)) this.options.onSessionEnd('expired');
      throw error;
    }
  }

  private async runWithRefresh<Result>(operation: (accessToken: string) => Promise<Result>): Promise<Result> {
    const initialTokens = this.tokens;
    try {
      return await operation(initialTokens.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    // Another request may have refreshed the tokens while this one was in flight.
    if (this.tokens === initialTokens) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = undefined));
    }
    await this.pendingRefresh;
    return operation(this.tokens.accessToken);
  }

  private async refreshTokens(): Promise<void> {
    const { accessToken, refreshToken } = await this.options.requestTokens(this.tokens.refreshToken);
    try {
      await this.options.saveTokens({ accessToken, refreshToken });
      this.tokens = { accessToken, refreshToken };
    } catch {
      // The server accepts the previous refresh token but not an older one, so never advance past the stored token.
      this.tokens = { ...this.tokens, accessToken };
    }
  }
}
