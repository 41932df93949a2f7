import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import type { Language } from '../http/common.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { Clock } from '../time/clock.ts';
import { calculateAge } from '../time/japan-calendar.ts';
import { AccountsRepository } from './accounts.repository.ts';
import type {
  Account,
  MemberAttributes,
  StatusChange,
  VerificationStatus,
} from './accounts.schemas.ts';
import type { Identifier } from './identifier.ts';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountsRepository,
    private readonly realtime: RealtimeService,
    private readonly hasher: KeyedHasher,
    private readonly clock: Clock,
  ) {}

  async getAccount(
    userId: string,
    queryable: Queryable = this.database,
  ): Promise<Account> {
    const account = await this.repository.findAccount(queryable, userId);
    if (!account) {
      throw new NotFoundError();
    }
    const age = account.birth_date
      ? calculateAge(account.birth_date, this.clock.getTime())
      : null;
    return { ...account, age };
  }

  hashIdentifier(identifier: Identifier): string {
    return this.hasher.computeHash('identifier', identifier.value);
  }

  findUserId(
    identifier: Identifier,
    queryable: Queryable = this.database,
  ): Promise<string | undefined> {
    return this.repository.findUserId(queryable, identifier);
  }

  /** Returns the id of the identifier's account; `role` applies to a new one. */
  async findOrCreateUser(
    transaction: Transaction,
    identifier: Identifier,
    language: Language,
    role: Account['role'] = 'member',
  ): Promise<string> {
    const identifierHash = this.hashIdentifier(identifier);
    await transaction.acquireLock(`identifier:${identifierHash}`);
    return (
      (await this.repository.findUserId(transaction, identifier)) ??
      this.repository.insertUser(transaction, {
        identifier,
        identifierHash,
        role,
        language,
        time: this.clock.getTime(),
      })
    );
  }

  /** consentVersions maps each accepted document to its version. */
  async markRegistered(
    transaction: Transaction,
    userId: string,
    attributes: MemberAttributes,
    consentVersions: Record<string, string>,
  ): Promise<void> {
    const time = this.clock.getTime();
    if (
      !(await this.repository.markRegistered(
        transaction,
        userId,
        attributes,
        time,
      ))
    ) {
      throw new ApiError(
        409,
        'already_registered',
        'The account is already registered.',
      );
    }
    for (const [document, version] of Object.entries(consentVersions)) {
      await this.repository.insertConsent(transaction, userId, {
        document,
        version,
        time,
      });
    }
  }

  async updateAttributes(
    transaction: Transaction,
    userId: string,
    changes: Partial<Omit<MemberAttributes, 'gender'>>,
  ): Promise<void> {
    await this.repository.updateAttributes(transaction, userId, changes);
    this.publishAccountUpdate(transaction, userId);
  }

  async setVerification(
    transaction: Transaction,
    userId: string,
    verification: VerificationStatus,
  ): Promise<void> {
    await this.repository.updateVerification(transaction, userId, verification);
    this.publishAccountUpdate(transaction, userId);
  }

  /** Any status but `active` also closes the account's sockets. */
  async setStatus(
    transaction: Transaction,
    userId: string,
    change: StatusChange,
  ): Promise<void> {
    await this.repository.updateStatus(
      transaction,
      userId,
      change,
      this.clock.getTime(),
    );
    this.publishAccountUpdate(transaction, userId);
    if (change.status !== 'active') {
      transaction.afterCommit(() => this.realtime.disconnectUser(userId));
    }
  }

  private publishAccountUpdate(transaction: Transaction, userId: string): void {
    transaction.afterCommit(() =>
      this.realtime.publish([userId], 'account.updated'),
    );
  }
}
