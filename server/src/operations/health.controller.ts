import { Controller, Get } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { Access } from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';

@Controller('health')
@Access('public')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Answers while the event loop runs, whatever the state of the database. */
  @Get('live')
  @Responds(204)
  checkLiveness(): void {}

  @Get('ready')
  @Responds(204)
  async checkReadiness(): Promise<void> {
    await this.database.query('SELECT 1');
  }
}
