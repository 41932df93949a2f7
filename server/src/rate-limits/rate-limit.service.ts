import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds } from '../time/durations.ts';

export interface RateLimit {
  /** Names the action and its subject. Must hold no personal data. */
  key: string;
  maxCount: number;
  windowMs: number;
}

/** Fixed-window limits that every server process shares. */
@Injectable()
export class RateLimitService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts a request, or throws 429. Call it outside any transaction. */
  async countRequest({ key, maxCount, windowMs }: RateLimit): Promise<void> {
    const time = this.clock.getTime();
    const window = await this.database.getRow<{
      request_count: number;
      window_ends_at: Date;
    }>(
      `INSERT INTO rate_limits AS stored (key, request_count, window_ends_at)
       VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         request_count = CASE WHEN stored.window_ends_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
         window_ends_at = CASE WHEN stored.window_ends_at <= $2 THEN $3 ELSE stored.window_ends_at END
       RETURNING request_count, window_ends_at`,
      [key, time, addMilliseconds(time, windowMs)],
    );
    if (window.request_count > maxCount) {
      throw new ApiError(
        429,
        'rate_limited',
        `The limit of ${maxCount} requests per ${
          windowMs / 1000
        } s is exceeded.`,
        { retry_at: window.window_ends_at.toISOString() },
      );
    }
  }
}
