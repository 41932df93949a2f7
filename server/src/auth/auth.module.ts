import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AccessTokensService } from './access-tokens.service.ts';
import { AccessGuard } from './access.guard.ts';
import { AccountMessageSender } from './account-message-sender.ts';
import { AuthController } from './auth.controller.ts';
import { SessionsController } from './sessions.controller.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInService } from './sign-in.service.ts';
import { SocketAuthGateway } from './socket-auth.gateway.ts';
import { SocketSessionSweeper } from './socket-session-sweeper.ts';

@Module({
  imports: [AccountsModule],
  controllers: [AuthController, SessionsController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    AccessTokensService,
    AccountMessageSender,
    SessionsRepository,
    SessionsService,
    SignInCodesRepository,
    SignInCodesService,
    SignInService,
    SocketAuthGateway,
    SocketSessionSweeper,
  ],
  exports: [AccountMessageSender, SessionsService, SignInCodesService],
})
export class AuthModule {}
