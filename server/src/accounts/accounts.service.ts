import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError, NotFoundError } from '../http/api-error.ts';
import type { Language } from '../http/common.schemas.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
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
import { IdentifiersService } from './identifiers.service.ts';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountsRepository,
    private readonly realtime: RealtimeService,
    private readonly identifiers: IdentifiersService,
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

  findUserId(identifier: Identifier): Promise<string | undefined> {
    return this.identifiers.findOwnerId(this.database, identifier);
  }

  /** Returns the account, whose status and identifiers then stay fixed until the transaction ends. */
  async lockAccount(
    transaction: Transaction,
    userId: string,
  ): Promise<Account> {
    await this.repository.lockUser(transaction, userId);
    return this.getAccount(userId, transaction);
  }

  /** Returns the id of the identifier's account; `role` applies to a new one. */
  async findOrCreateUser(
    transaction: Transaction,
    identifier: Identifier,
    language: Language,
    role: Account['role'] = 'member',
  ): Promise<string> {
    const ownerId = await this.identifiers.lockOwnerId(transaction, identifier);
    if (ownerId) {
      return ownerId;
    }
    const userId = await this.repository.insertUser(transaction, {
      identifierHash: this.identifiers.hashIdentifier(identifier),
      role,
      language,
      time: this.clock.getTime(),
    });
    await this.identifiers.assignIdentifier(transaction, userId, identifier);
    return userId;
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

  /**
   * Any status but `active` also closes the account's sockets. A deleted account
   * keeps its status; `removed` then reserves its identifiers permanently.
   */
  async setStatus(
    transaction: Transaction,
    userId: string,
    change: StatusChange,
  ): Promise<void> {
    const isUpdated = await this.repository.updateStatus(
      transaction,
      userId,
      change,
      this.clock.getTime(),
    );
    if (!isUpdated && change.status === 'removed') {
      await this.identifiers.reservePermanently(transaction, userId);
    }
    this.publishAccountUpdate(transaction, userId);
    if (change.status !== 'active') {
      transaction.afterCommit(() => this.realtime.disconnectUser(userId));
    }
  }

  /** Marks the account deleted and releases its identifiers. `account` comes from lockAccount. */
  async closeAccount(
    transaction: Transaction,
    account: Account,
  ): Promise<void> {
    await this.identifiers.releaseIdentifiers(transaction, account);
    await this.setStatus(transaction, account.id, { status: 'deleted' });
  }

  /** The schema allows it for a deleted account only. */
  eraseAttributes(transaction: Transaction, userId: string): Promise<void> {
    return this.repository.eraseAttributes(transaction, userId);
  }

  publishAccountUpdate(transaction: Transaction, userId: string): void {
    transaction.afterCommit(() =>
      this.realtime.publish([userId], 'account.updated'),
    );
  }
}
