import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import {
  ACCESS_LEVEL_KEY,
  type AccessLevel,
  type AuthenticatedUser,
} from '../http/access.decorator.ts';
import { assertAccess } from './assert-access.ts';
import { SessionsService } from './sessions.service.ts';

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // SocketAuthGateway authenticates a socket at its handshake.
    if (context.getType() === 'ws') {
      return true;
    }
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (!level) {
      throw new Error(
        `${context.getClass().name}.${
          context.getHandler().name
        } has no @Access declaration.`,
      );
    }
    if (level !== 'public') {
      const request = context
        .switchToHttp()
        .getRequest<FastifyRequest & { user: AuthenticatedUser }>();
      request.user = await this.sessions.authenticateToken(
        getBearerToken(request),
      );
      assertAccess(request.user, level);
    }
    return true;
  }
}
