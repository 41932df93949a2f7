import { randomInt } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import type { Identifier } from '../accounts/identifier.ts';
import { IdentifiersService } from '../accounts/identifiers.service.ts';
import { Configuration } from '../configuration/configuration.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { Language } from '../http/common.schemas.ts';
import { describeError } from '../logging/describe-error.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import { Clock } from '../time/clock.ts';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../time/durations.ts';
import { createCodeMessage } from './account-messages.ts';
import { AccountMessageSender } from './account-message-sender.ts';
import { SignInCodesRepository } from './sign-in-codes.repository.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_MS = 30 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_IDENTIFIER_PER_HOUR = 6;

function createResendError(lastSentAt: Date): ApiError {
  const retryAt = addMilliseconds(lastSentAt, RESEND_INTERVAL_MS);
  return new ApiError(
    429,
    'resend_too_soon',
    'A code was sent to identifier less than 30 s ago.',
    { retry_at: retryAt.toISOString() },
  );
}

/** Proves that the caller receives messages at an identifier. */
@Injectable()
export class SignInCodesService {
  private readonly logger = new Logger(SignInCodesService.name);

  constructor(
    private readonly database: Database,
    private readonly repository: SignInCodesRepository,
    private readonly identifiers: IdentifiersService,
    private readonly rateLimits: RateLimitService,
    private readonly messageSender: AccountMessageSender,
    private readonly smsSender: SmsSender,
    private readonly hasher: KeyedHasher,
    private readonly configuration: Configuration,
    private readonly clock: Clock,
  ) {}

  async sendCode(
    identifier: Identifier,
    language: Language,
    ipAddress: string,
  ): Promise<void> {
    if (identifier.kind === 'phone' && !this.smsSender.isAvailable) {
      throw new ApiError(
        400,
        'phone_sign_in_unavailable',
        'No SMS gateway is configured; identifier must be an e-mail address.',
      );
    }
    const identifierHash = this.identifiers.hashIdentifier(identifier);
    await this.enforceLimits(identifierHash, ipAddress);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = this.hashCode(identifier, code);
    await this.storeCode(identifierHash, codeHash);
    try {
      await this.messageSender.sendMessage(
        identifier,
        createCodeMessage(code, language),
      );
    } catch (error) {
      this.logger.error(describeError(error));
      await this.repository.deleteCode(this.database, identifierHash, codeHash);
      throw new ApiError(
        503,
        'code_delivery_failed',
        'The code could not be sent.',
      );
    }
  }

  /** Call it outside any transaction: a rollback would undo the attempt count. */
  async consumeCode(identifier: Identifier, code: string): Promise<void> {
    const identifierHash = this.identifiers.hashIdentifier(identifier);
    const attempt = await this.repository.countAttempt(
      this.database,
      identifierHash,
    );
    if (!attempt || attempt.expires_at <= this.clock.getTime()) {
      throw new ApiError(400, 'code_expired', 'identifier has no valid code.');
    }
    if (attempt.attempt_count > MAX_ATTEMPT_COUNT) {
      throw new ApiError(
        429,
        'code_attempts_exceeded',
        `A code allows ${MAX_ATTEMPT_COUNT} attempts. Request a new one.`,
      );
    }
    const codeHash = this.hashCode(identifier, code);
    if (
      !(await this.repository.deleteCode(
        this.database,
        identifierHash,
        codeHash,
      ))
    ) {
      throw new ApiError(400, 'code_invalid', 'code does not match.');
    }
  }

  // An early resend is refused first, so that it uses none of the hourly limits.
  private async enforceLimits(
    identifierHash: string,
    ipAddress: string,
  ): Promise<void> {
    const lastSentAt = await this.repository.findCreationTime(
      this.database,
      identifierHash,
    );
    if (
      lastSentAt &&
      addMilliseconds(lastSentAt, RESEND_INTERVAL_MS) > this.clock.getTime()
    ) {
      throw createResendError(lastSentAt);
    }
    await this.rateLimits.countRequest({
      key: `codes:ip:${this.hasher.computeHash('ip', ipAddress)}`,
      maxCount: this.configuration.settings.CODE_REQUESTS_PER_IP_PER_HOUR,
      windowMs: HOUR_MS,
    });
    await this.rateLimits.countRequest({
      key: `codes:identifier:${identifierHash}`,
      maxCount: MAX_CODES_PER_IDENTIFIER_PER_HOUR,
      windowMs: HOUR_MS,
    });
  }

  private async storeCode(
    identifierHash: string,
    codeHash: string,
  ): Promise<void> {
    const createdAt = this.clock.getTime();
    const expiresAt = addMilliseconds(createdAt, CODE_LIFETIME_MS);
    const isStored = await this.repository.replaceCode(
      this.database,
      { identifierHash, codeHash, createdAt, expiresAt },
      addMilliseconds(createdAt, -RESEND_INTERVAL_MS),
    );
    if (!isStored) {
      throw createResendError(createdAt);
    }
  }

  private hashCode(identifier: Identifier, code: string): string {
    return this.hasher.computeHash('code', `${identifier.value}:${code}`);
  }
}
