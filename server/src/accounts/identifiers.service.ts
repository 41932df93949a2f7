import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import type { Queryable } from '../database/queryable.ts';
import { ApiError } from '../http/api-error.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import type { Account } from './accounts.schemas.ts';
import type { Identifier } from './identifier.ts';
import { IdentifiersRepository } from './identifiers.repository.ts';

const RESERVATION_MS = 30 * DAY_MS;

/**
 * Assigns phone numbers and e-mail addresses to accounts. An identifier that an
 * account gives up stays linked to it by a keyed hash, so neither a deletion nor
 * an identifier change escapes a sanction, an open report or a block.
 */
@Injectable()
export class IdentifiersService {
  constructor(
    private readonly repository: IdentifiersRepository,
    private readonly hasher: KeyedHasher,
    private readonly clock: Clock,
  ) {}

  hashIdentifier(identifier: Identifier): string {
    return this.hasher.computeHash('identifier', identifier.value);
  }

  findOwnerId(
    queryable: Queryable,
    identifier: Identifier,
  ): Promise<string | undefined> {
    return this.repository.findUserId(queryable, identifier);
  }

  /** Like findOwnerId, and no other transaction can assign the identifier until this one ends. */
  async lockOwnerId(
    transaction: Transaction,
    identifier: Identifier,
  ): Promise<string | undefined> {
    await transaction.acquireLock(
      `identifier:${this.hashIdentifier(identifier)}`,
    );
    return this.findOwnerId(transaction, identifier);
  }

  listIdentifiers(queryable: Queryable, userId: string): Promise<Identifier[]> {
    return this.repository.listIdentifiers(queryable, userId);
  }

  /**
   * Replaces the account's identifier of the same kind. Call lockOwnerId first.
   * Returns the members whose blocks the account has inherited.
   */
  async assignIdentifier(
    transaction: Transaction,
    userId: string,
    identifier: Identifier,
  ): Promise<{ blockerIds: string[] }> {
    const identifierHash = this.hashIdentifier(identifier);
    if (
      await this.repository.isReserved(
        transaction,
        identifierHash,
        userId,
        this.clock.getTime(),
      )
    ) {
      // One code for every cause: the caller must not learn of an open report.
      throw new ApiError(
        403,
        'identifier_reserved',
        'identifier is reserved by an account that used it earlier.',
      );
    }
    const replacedIdentifiers = await this.repository.deleteIdentifiers(
      transaction,
      userId,
      identifier.kind,
    );
    await this.reserveIdentifiers(transaction, userId, replacedIdentifiers);
    await this.repository.insertIdentifier(transaction, userId, identifier);
    const blockerIds = await this.repository.inheritBlocks(
      transaction,
      identifierHash,
      userId,
    );
    return { blockerIds };
  }

  /** `account` is the state before its deletion. */
  async releaseIdentifiers(
    transaction: Transaction,
    account: Account,
  ): Promise<void> {
    const identifiers = await this.repository.deleteIdentifiers(
      transaction,
      account.id,
    );
    // An abandoned sign-up has no history to escape.
    if (!account.is_registered && account.status === 'active') {
      return;
    }
    await this.reserveIdentifiers(transaction, account.id, identifiers);
    // The reservations of identifiers that the account replaced earlier restart too.
    await this.repository.extendReservations(
      transaction,
      account.id,
      this.getReservationEnd(),
    );
    if (account.status === 'removed') {
      await this.reservePermanently(transaction, account.id);
    } else if (account.suspended_until) {
      await this.repository.extendReservations(
        transaction,
        account.id,
        account.suspended_until,
      );
    }
  }

  reservePermanently(transaction: Transaction, userId: string): Promise<void> {
    return this.repository.extendReservations(transaction, userId, 'infinity');
  }

  private reserveIdentifiers(
    transaction: Transaction,
    userId: string,
    identifiers: Identifier[],
  ): Promise<void> {
    return this.repository.insertReservations(
      transaction,
      userId,
      identifiers.map(identifier => this.hashIdentifier(identifier)),
      this.getReservationEnd(),
    );
  }

  private getReservationEnd(): Date {
    return addMilliseconds(this.clock.getTime(), RESERVATION_MS);
  }
}
