import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { type Account, accountSchema } from '../accounts/accounts.schemas.ts';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type IdentifierProof,
  identifierProofSchema,
  type Session,
  sessionListSchema,
} from './auth.schemas.ts';
import { IdentifierChangeService } from './identifier-change.service.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('me')
@Access('member')
export class CredentialsController {
  constructor(
    private readonly identifierChange: IdentifierChangeService,
    private readonly sessions: SessionsService,
  ) {}

  @Put('identifier')
  @Responds(200, accountSchema)
  changeIdentifier(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: identifierProofSchema }) proof: IdentifierProof,
  ): Promise<Account> {
    return this.identifierChange.changeIdentifier(user.id, proof);
  }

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
