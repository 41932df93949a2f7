import { Injectable } from '@nestjs/common';
import type { Account } from '../accounts/accounts.schemas.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { IdentifiersService } from '../accounts/identifiers.service.ts';
import { PreferencesService } from '../accounts/preferences.service.ts';
import { AccountMessageSender } from '../auth/account-message-sender.ts';
import { createIdentifierChangeMessage } from '../auth/account-messages.ts';
import type { IdentifierProof } from '../auth/auth.schemas.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { SignInCodesService } from '../auth/sign-in-codes.service.ts';
import { Configuration } from '../configuration/configuration.ts';
import { Database, type Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { RelationshipsService } from '../relationships/relationships.service.ts';

@Injectable()
export class IdentifierChangeService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsService,
    private readonly identifiers: IdentifiersService,
    private readonly preferences: PreferencesService,
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly relationships: RelationshipsService,
    private readonly messageSender: AccountMessageSender,
    private readonly configuration: Configuration,
  ) {}

  /** Adds the identifier, or replaces the account's one of the same kind. */
  async changeIdentifier(
    userId: string,
    { identifier, code }: IdentifierProof,
  ): Promise<Account> {
    // A retry after a lost response succeeds, although its code is already consumed.
    if ((await this.accounts.findUserId(identifier)) === userId) {
      return this.accounts.getAccount(userId);
    }
    await this.codes.consumeCode(identifier, code);
    return this.database.runTransaction(async transaction => {
      const { status } = await this.accounts.lockAccount(transaction, userId);
      if (status !== 'active') {
        throw new ApiError(
          403,
          `account_${status}`,
          `The account is ${status}.`,
        );
      }
      const ownerId = await this.identifiers.lockOwnerId(
        transaction,
        identifier,
      );
      if (ownerId) {
        await this.closeAbandonedAccount(transaction, ownerId);
      }
      await this.notifyCurrentIdentifiers(transaction, userId);
      const { blockerIds } = await this.identifiers.assignIdentifier(
        transaction,
        userId,
        identifier,
      );
      for (const blockerId of blockerIds) {
        await this.relationships.endRelationshipBetween(transaction, {
          actorId: blockerId,
          otherId: userId,
          cause: 'blocked',
        });
      }
      this.accounts.publishAccountUpdate(transaction, userId);
      return this.accounts.getAccount(userId, transaction);
    });
  }

  // Signing in with a second identifier by mistake creates an unregistered account that holds it.
  private async closeAbandonedAccount(
    transaction: Transaction,
    ownerId: string,
  ): Promise<void> {
    const owner = await this.accounts.lockAccount(transaction, ownerId);
    if (
      owner.is_registered ||
      owner.role !== 'member' ||
      owner.status !== 'active'
    ) {
      throw new ApiError(
        409,
        'identifier_in_use',
        'identifier belongs to another account.',
      );
    }
    await this.accounts.closeAccount(transaction, owner);
    await this.sessions.deleteSessions(transaction, ownerId);
  }

  private async notifyCurrentIdentifiers(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const { language } = await this.preferences.getPreferences(
      userId,
      transaction,
    );
    const message = createIdentifierChangeMessage(
      language,
      this.configuration.settings.OPERATOR_EMAIL,
    );
    for (const identifier of await this.identifiers.listIdentifiers(
      transaction,
      userId,
    )) {
      transaction.afterCommit(() =>
        this.messageSender.sendMessage(identifier, message),
      );
    }
  }
}
