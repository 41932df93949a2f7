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
    const endedIds = await this.sessions.listEndedSessionIds(
      this.database,
      this.realtime.listSessionIds(),
    );
    endedIds.forEach(sessionId => this.realtime.disconnectSession(sessionId));
  }
}
