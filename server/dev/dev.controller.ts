import { randomBytes } from 'node:crypto';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { z } from 'zod';
import { AccountsService } from '../src/accounts/accounts.service.ts';
import {
  type Identifier,
  identifierSchema,
} from '../src/accounts/identifier.ts';
import type { TokenPair } from '../src/auth/auth.schemas.ts';
import { SessionsService } from '../src/auth/sessions.service.ts';
import { Database } from '../src/database/database.ts';
import { Access } from '../src/http/access.decorator.ts';
import { NotFoundError } from '../src/http/api-error.ts';
import {
  createDemoAccount,
  createDemoMember,
  type MemberOptions,
  memberOptionsSchema,
} from './demo/accounts.ts';
import type { DemoAccount, ServiceLocator } from './demo/demo-context.ts';
import { FEATURED_ACCOUNTS, type FeaturedAccount } from './demo/member-list.ts';
import { MessageRecorder, type SentCode } from './fakes/fake-senders.ts';

const identifierBodySchema = z.object({ identifier: identifierSchema });

/** Test logins and fixtures for the preview and the end-to-end tests. */
@Controller('dev')
@Access('public')
export class DevController {
  private readonly services: ServiceLocator;

  constructor(
    moduleRef: ModuleRef,
    private readonly recorder: MessageRecorder,
  ) {
    this.services = { get: token => moduleRef.get(token, { strict: false }) };
  }

  @Get('accounts')
  listAccounts(): { items: FeaturedAccount[] } {
    return { items: FEATURED_ACCOUNTS };
  }

  /** With `identifier`, its latest code; without, the ten latest codes. */
  @Get('sign-in-codes')
  getSignInCodes(
    @Query({ schema: identifierBodySchema.partial() })
    query: {
      identifier?: Identifier;
    },
  ): { code: string } | { items: SentCode[] } {
    if (!query.identifier) {
      return { items: this.recorder.listCodes().slice(0, 10) };
    }
    const code = this.recorder.findLatestCode(query.identifier.value);
    if (!code) {
      throw new NotFoundError();
    }
    return { code };
  }

  @Post('tokens')
  async createTokens(
    @Body({ schema: identifierBodySchema }) body: { identifier: Identifier },
  ): Promise<TokenPair> {
    const userId = await this.services
      .get(AccountsService)
      .findUserId(body.identifier);
    if (!userId) {
      throw new NotFoundError();
    }
    return this.createSession(userId);
  }

  @Post('members')
  async createMember(
    @Body({ schema: memberOptionsSchema }) options: MemberOptions,
  ): Promise<DemoAccount & TokenPair> {
    const member = await createDemoMember(this.services, options);
    return { ...member, ...(await this.createSession(member.id)) };
  }

  @Post('moderators')
  async createModerator(): Promise<DemoAccount & TokenPair> {
    const moderator = await createDemoAccount(
      this.services,
      { identifier: `staff-${randomBytes(4).toString('hex')}@example.com` },
      'moderator',
    );
    return { ...moderator, ...(await this.createSession(moderator.id)) };
  }

  private createSession(userId: string): Promise<TokenPair> {
    return this.services
      .get(SessionsService)
      .createSession(this.services.get(Database), userId);
  }
}
