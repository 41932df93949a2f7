import { Injectable } from '@nestjs/common';
import type { Account } from '../accounts/accounts.schemas.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { LEGAL_DOCUMENT_VERSIONS } from '../legal/legal-document-versions.ts';
import { ProfilesService } from '../profiles/profiles.service.ts';
import { Clock } from '../time/clock.ts';
import { calculateAge, MINIMUM_AGE } from '../time/japan-calendar.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import type { Registration } from './registration.schemas.ts';

@Injectable()
export class RegistrationService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsService,
    private readonly profiles: ProfilesService,
    private readonly wallets: WalletService,
    private readonly clock: Clock,
  ) {}

  async registerMember(
    userId: string,
    registration: Registration,
  ): Promise<Account> {
    if (
      calculateAge(registration.birth_date, this.clock.getTime()) < MINIMUM_AGE
    ) {
      throw new ApiError(
        400,
        'underage',
        `birth_date must be at least ${MINIMUM_AGE} years ago in Asia/Tokyo.`,
        { birth_date: 'underage' },
      );
    }
    return this.database.runTransaction(async transaction => {
      await this.accounts.markRegistered(
        transaction,
        userId,
        registration,
        LEGAL_DOCUMENT_VERSIONS,
      );
      await this.profiles.createProfile(transaction, {
        userId,
        nickname: registration.nickname,
        tags: registration.tags,
      });
      await this.wallets.openWallet(transaction, userId);
      return this.accounts.getAccount(userId, transaction);
    });
  }
}
