import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import type { IdentifierProof } from '../auth/auth.schemas.ts';
import { SignInCodesService } from '../auth/sign-in-codes.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RelationshipsService } from '../relationships/relationships.service.ts';
import { ErasureService } from './erasure.service.ts';

// A request that was authenticated before the deletion, such as a slow upload,
// can still write after it, so a job repeats the erasure.
const ERASURE_QUEUE = 'repeat-account-erasure';
const ERASURE_DELAY_SECONDS = 15 * 60;

@Injectable()
export class AccountDeletionService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsService,
    private readonly codes: SignInCodesService,
    private readonly erasure: ErasureService,
    private readonly relationships: RelationshipsService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerWorker<{ userId: string }>(ERASURE_QUEUE, ({ userId }) =>
      this.database.runTransaction(transaction =>
        this.erasure.eraseMemberData(transaction, userId),
      ),
    );
  }

  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const account = await this.accounts.lockAccount(transaction, userId);
      if (account.role !== 'member') {
        throw new ApiError(
          403,
          'forbidden',
          'A moderator account is revoked by the moderators command, not deleted.',
        );
      }
      if (account.status === 'deleted') {
        return;
      }
      // Locking the relationships before the status trigger runs keeps two friends' deletions from deadlocking.
      await this.relationships.endAllRelationships(
        transaction,
        userId,
        'deleted',
      );
      await this.accounts.closeAccount(transaction, account);
      await this.erasure.eraseMemberData(transaction, userId);
      await this.jobs.enqueueJob(
        transaction,
        ERASURE_QUEUE,
        { userId },
        { startAfter: ERASURE_DELAY_SECONDS },
      );
    });
  }

  /** Returns false when the code is correct but the identifier has no account. */
  async deleteAccountWithCode({
    identifier,
    code,
  }: IdentifierProof): Promise<boolean> {
    await this.codes.consumeCode(identifier, code);
    const userId = await this.accounts.findUserId(identifier);
    if (userId) {
      await this.deleteAccount(userId);
    }
    return userId !== undefined;
  }
}
