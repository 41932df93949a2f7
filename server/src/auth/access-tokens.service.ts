import { createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import jwt from 'jsonwebtoken';
import { Configuration } from '../configuration/configuration.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';

const TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The session id. */
  sid: string;
  role: 'member' | 'moderator';
}

@Injectable()
export class AccessTokensService {
  private readonly key: KeyObject;

  constructor({ settings }: Configuration, private readonly clock: Clock) {
    this.key = createSecretKey(settings.JWT_SECRET, 'hex');
  }

  signToken(claims: AccessTokenClaims): string {
    return jwt.sign({ ...claims, iat: this.getEpochSeconds() }, this.key, {
      expiresIn: TOKEN_LIFETIME_SECONDS,
    });
  }

  /** Returns undefined for a missing, invalid or expired token. */
  readClaims(token: string): AccessTokenClaims | undefined {
    try {
      return jwt.verify(token, this.key, {
        algorithms: ['HS256'],
        clockTimestamp: this.getEpochSeconds(),
      }) as AccessTokenClaims;
    } catch {
      return undefined;
    }
  }

  verifyToken(token: string): AccessTokenClaims {
    const claims = this.readClaims(token);
    if (!claims) {
      throw new ApiError(
        401,
        'unauthenticated',
        'The access token is missing, invalid or expired.',
      );
    }
    return claims;
  }

  private getEpochSeconds(): number {
    return Math.floor(this.clock.getTime().getTime() / 1000);
  }
}
