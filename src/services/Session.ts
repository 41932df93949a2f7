import { ApiError } from '../api/ApiError';
import type { TokenStorage, Unsubscribe } from '../device/adapters';
import {
  createCredentials,
  type Credentials,
  isExpiring,
  type Role,
  type TokenPair,
} from './credentials';

export type SessionEndReason = 'requested' | 'expired';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SessionEndReason }
  | { status: 'signedIn'; userId: string; role: Role };

type Dependencies = {
  tokenStorage: TokenStorage;
  refreshTokens: (refreshToken: string) => Promise<TokenPair>;
  revokeSession: (accessToken: string) => Promise<void>;
  clearData: (userId: string, reason: SessionEndReason) => Promise<void>;
};

/** Owns the tokens. Only sign-out or a refused refresh ends a session; a network error never does. */
export class Session {
  private state: SessionState = { status: 'restoring' };
  private credentials: Credentials | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly dependencies: Dependencies) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getUserId(): string | null {
    return this.credentials?.userId ?? null;
  }

  /** Missing or unreadable credentials leave the session signed out. */
  async restore(): Promise<void> {
    try {
      const value = await this.dependencies.tokenStorage.readValue();
      this.setCredentials(value === null ? null : JSON.parse(value));
    } catch {
      this.setCredentials(null);
    }
  }

  signIn = async (tokens: TokenPair): Promise<void> => {
    const credentials = createCredentials(tokens);
    await this.storeCredentials(credentials);
    this.setCredentials(credentials);
  };

  /** Signs out on the device at once, also offline, and revokes the tokens in the background. */
  signOut = async (): Promise<void> => {
    const { credentials } = this;
    if (credentials) {
      this.revokeCredentials(credentials).catch(() => undefined);
      await this.endSession(credentials.userId, 'requested');
    }
  };

  /** Resolves to a token that is not about to expire, or to `null` when signed out. */
  getAccessToken = async (): Promise<string | null> => {
    if (this.credentials && isExpiring(this.credentials)) {
      return this.refreshAccessToken();
    }
    return this.credentials?.accessToken ?? null;
  };

  /** Concurrent calls share one request, because the refresh token rotates. */
  refreshAccessToken = (): Promise<string> => {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  };

  private async rotateTokens(): Promise<string> {
    const previous = this.credentials;
    if (!previous) {
      throw createSessionEndedError();
    }
    let tokens: TokenPair;
    try {
      tokens = await this.dependencies.refreshTokens(previous.refreshToken);
    } catch (error) {
      if (isRefusal(error) && this.credentials === previous) {
        await this.endSession(previous.userId, 'expired');
      }
      throw error;
    }
    if (this.credentials !== previous) {
      throw createSessionEndedError();
    }
    this.credentials = createCredentials(tokens);
    await this.storeCredentials(this.credentials);
    return tokens.access_token;
  }

  private async revokeCredentials(credentials: Credentials): Promise<void> {
    const { refreshTokens, revokeSession } = this.dependencies;
    const accessToken = isExpiring(credentials)
      ? (await refreshTokens(credentials.refreshToken)).access_token
      : credentials.accessToken;
    await revokeSession(accessToken);
  }

  private async endSession(
    userId: string,
    reason: SessionEndReason,
  ): Promise<void> {
    this.setCredentials(null, reason);
    await Promise.all([
      this.dependencies.tokenStorage.clearValue(),
      this.dependencies.clearData(userId, reason),
    ]);
  }

  private storeCredentials(credentials: Credentials): Promise<void> {
    return this.dependencies.tokenStorage.writeValue(
      JSON.stringify(credentials),
    );
  }

  private setCredentials(
    credentials: Credentials | null,
    reason?: SessionEndReason,
  ): void {
    this.credentials = credentials;
    this.state = credentials
      ? {
          status: 'signedIn',
          userId: credentials.userId,
          role: credentials.role,
        }
      : { status: 'signedOut', reason };
    this.listeners.forEach(listener => listener());
  }
}

/** A 401 without the API's error body comes from a proxy or captive portal, not from the server. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status === 401 &&
    error.code !== 'unknown'
  );
}

function createSessionEndedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The session has ended.');
}
