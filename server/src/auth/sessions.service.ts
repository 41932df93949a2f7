import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import { AccessTokensService } from './access-tokens.service.ts';
import type { Session, TokenPair } from './auth.schemas.ts';
import {
  type SessionRenewal,
  SessionsRepository,
} from './sessions.repository.ts';

const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;

function createSessionEndedError(): ApiError {
  return new ApiError(
    401,
    'session_ended',
    'The session has ended. Sign in again.',
  );
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SessionsRepository,
    private readonly accessTokens: AccessTokensService,
    private readonly realtime: RealtimeService,
    private readonly hasher: KeyedHasher,
    private readonly clock: Clock,
  ) {}

  async createSession(
    queryable: Queryable,
    userId: string,
    deviceName?: string,
  ): Promise<TokenPair> {
    const refreshToken = randomBytes(32).toString('base64url');
    const claims = await this.repository.insertSession(
      queryable,
      userId,
      deviceName,
      this.createRenewal(refreshToken),
    );
    return {
      access_token: this.accessTokens.signToken(claims),
      refresh_token: refreshToken,
    };
  }

  /**
   * A refresh token stays valid until its successor is used. The successor is
   * derived from it, so repeated and reordered requests all get the same one.
   */
  async refreshSession(refreshToken: string): Promise<TokenPair> {
    const nextRefreshToken = this.hasher.computeHash(
      'next_refresh_token',
      refreshToken,
    );
    const claims = await this.repository.rotateRefreshToken(
      this.database,
      this.hashRefreshToken(refreshToken),
      this.createRenewal(nextRefreshToken),
    );
    if (!claims) {
      throw createSessionEndedError();
    }
    return {
      access_token: this.accessTokens.signToken(claims),
      refresh_token: nextRefreshToken,
    };
  }

  /** Reads the account's current state, so a sign-out or suspension applies at once. */
  async getSessionUser(sessionId: string): Promise<AuthenticatedUser> {
    const user = await this.repository.findSessionUser(
      this.database,
      sessionId,
    );
    if (!user) {
      throw createSessionEndedError();
    }
    return user;
  }

  async authenticateToken(accessToken: string): Promise<AuthenticatedUser> {
    return this.getSessionUser(this.accessTokens.verifyToken(accessToken).sid);
  }

  async endSession(userId: string, sessionId: string): Promise<void> {
    if (
      !(await this.repository.deleteSession(this.database, userId, sessionId))
    ) {
      throw new NotFoundError();
    }
    this.realtime.disconnectSession(sessionId);
  }

  listSessions(user: AuthenticatedUser): Promise<Session[]> {
    return this.repository.listSessions(
      this.database,
      user,
      this.clock.getTime(),
    );
  }

  async endOtherSessions(user: AuthenticatedUser): Promise<void> {
    const sessions = await this.repository.deleteSessions(
      this.database,
      user.id,
      user.sessionId,
    );
    sessions.forEach(({ id }) => this.realtime.disconnectSession(id));
  }

  /** Also deletes the sessions' push tokens. The account's status change closes its sockets. */
  async deleteSessions(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    await this.repository.deleteSessions(transaction, userId);
  }

  private createRenewal(refreshToken: string): SessionRenewal {
    const time = this.clock.getTime();
    return {
      refreshTokenHash: this.hashRefreshToken(refreshToken),
      time,
      expiresAt: addMilliseconds(time, SESSION_IDLE_LIFETIME_MS),
    };
  }

  private hashRefreshToken(refreshToken: string): string {
    return this.hasher.computeHash('refresh_token', refreshToken);
  }
}
