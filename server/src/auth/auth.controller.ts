import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { DEFAULT_LANGUAGE } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type CodeRequest,
  codeRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type SignInRequest,
  signInRequestSchema,
  type TokenPair,
  tokenPairSchema,
} from './auth.schemas.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly signInService: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('codes')
  @Access('public')
  @Responds(202)
  sendCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.codes.sendCode(
      request.identifier,
      request.language ?? DEFAULT_LANGUAGE,
      ipAddress,
    );
  }

  @Post('tokens')
  @Access('public')
  @Responds(200, tokenPairSchema)
  signIn(
    @Body({ schema: signInRequestSchema }) request: SignInRequest,
  ): Promise<TokenPair> {
    return this.signInService.signIn(request);
  }

  @Post('tokens/refresh')
  @Access('public')
  @Responds(200, tokenPairSchema)
  refreshSession(
    @Body({ schema: refreshRequestSchema }) request: RefreshRequest,
  ): Promise<TokenPair> {
    return this.sessions.refreshSession(request.refresh_token);
  }

  @Delete('session')
  @Access('account')
  @Responds(204)
  signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.sessions.endSession(user.id, user.sessionId);
  }
}
