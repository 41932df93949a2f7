import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Database } from '../database/database.ts';
import { describeError } from '../logging/describe-error.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SECOND_MS } from '../time/durations.ts';
import { SessionsRepository } from './sessions.repository.ts';

const SWEEP_INTERVAL_MS = 15 * SECOND_MS;
// Serializing every id for one statement would block the event loop, and so delay chat.
export const SWEEP_BATCH_SIZE = 500;

/**
 * A disconnect travels between processes as a NOTIFY, which a database restart
 * can lose. Each process therefore also checks its own sockets' sessions.
 */
@Injectable()
export class SocketSessionSweeper
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private readonly logger = new Logger(SocketSessionSweeper.name);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsRepository,
    private readonly realtime: RealtimeService,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.disconnectEndedSessions().catch((error: unknown) =>
        this.logger.error(describeError(error)),
      );
    }, SWEEP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async disconnectEndedSessions(): Promise<void> {
    const sessionIds = this.realtime.listSessionIds();
    while (sessionIds.length > 0) {
      const endedIds = await this.sessions.listEndedSessionIds(
        this.database,
        sessionIds.splice(0, SWEEP_BATCH_SIZE),
      );
      endedIds.forEach(sessionId => this.realtime.disconnectSession(sessionId));
    }
  }
}
