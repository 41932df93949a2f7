import { Controller, Delete, Get, Param } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type Session, sessionListSchema } from './auth.schemas.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('me')
@Access('member')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Get('sessions')
  @Responds(200, sessionListSchema)
  async listSessions(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<{ items: Session[] }> {
    return { items: await this.sessions.listSessions(user) };
  }

  @Delete('other-sessions')
  @Responds(204)
  endOtherSessions(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.sessions.endOtherSessions(user);
  }

  @Delete('sessions/:id')
  @Responds(204)
  endSession(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.sessions.endSession(user.id, id);
  }
}
