import { finished } from 'node:stream';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import { ApiError } from '../http/api-error.ts';

export const MAX_CONCURRENT_UPLOADS = 8;

/**
 * Bounds the memory that one member's uploads hold. The hourly and daily limits
 * do not: they count an upload only after its file has been read.
 */
@Injectable()
export class ConcurrentUploadsGuard implements CanActivate {
  private readonly uploadCounts = new Map<string, number>();

  canActivate(context: ExecutionContext): boolean {
    const http = context.switchToHttp();
    const userId = http.getRequest<{ user: AuthenticatedUser }>().user.id;
    if (this.uploadCounts.get(userId) === MAX_CONCURRENT_UPLOADS) {
      throw new ApiError(
        429,
        'rate_limited',
        `The limit of ${MAX_CONCURRENT_UPLOADS} uploads in progress is reached.`,
      );
    }
    this.changeCount(userId, 1);
    // Unlike a "close" listener, it also reports a connection that has already closed.
    finished(http.getResponse<FastifyReply>().raw, () =>
      this.changeCount(userId, -1),
    );
    return true;
  }

  private changeCount(userId: string, difference: number): void {
    const uploadCount = (this.uploadCounts.get(userId) ?? 0) + difference;
    if (uploadCount === 0) {
      this.uploadCounts.delete(userId);
    } else {
      this.uploadCounts.set(userId, uploadCount);
    }
  }
}
