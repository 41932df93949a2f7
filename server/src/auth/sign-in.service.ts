import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { Database } from '../database/database.ts';
import { DEFAULT_LANGUAGE } from '../http/common.schemas.ts';
import type { SignInRequest, TokenPair } from './auth.schemas.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsService,
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  /** Opens a session, and creates the account at its first sign-in. */
  async signIn(request: SignInRequest): Promise<TokenPair> {
    await this.codes.consumeCode(request.identifier, request.code);
    return this.database.runTransaction(async transaction => {
      const userId = await this.accounts.findOrCreateUser(
        transaction,
        request.identifier,
        request.language ?? DEFAULT_LANGUAGE,
      );
      return this.sessions.createSession(
        transaction,
        userId,
        request.device_name,
      );
    });
  }
}
