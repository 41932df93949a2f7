import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { PreferencesService } from '../accounts/preferences.service.ts';
import { presentMessage } from '../chat/present-message.ts';
import { Database } from '../database/database.ts';
import type { AuthenticatedUser } from '../http/access.decorator.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { ProfilesService } from '../profiles/profiles.service.ts';
import { RateLimitService } from '../rate-limits/rate-limit.service.ts';
import { Clock } from '../time/clock.ts';
import { HOUR_MS } from '../time/durations.ts';
import { VerificationService } from '../verification/verification.service.ts';
import { WalletService } from '../wallet/wallet.service.ts';
import { DataExportRepository } from './data-export.repository.ts';
import type { DataExport } from './data-export.schemas.ts';

const MAX_EXPORTS_PER_HOUR = 5;

@Injectable()
export class DataExportService {
  constructor(
    private readonly database: Database,
    private readonly repository: DataExportRepository,
    private readonly accounts: AccountsService,
    private readonly preferences: PreferencesService,
    private readonly profiles: ProfilesService,
    private readonly photos: PhotosService,
    private readonly verification: VerificationService,
    private readonly wallets: WalletService,
    private readonly rateLimits: RateLimitService,
    private readonly clock: Clock,
  ) {}

  async exportData({ id, isVerified }: AuthenticatedUser): Promise<DataExport> {
    await this.rateLimits.countRequest({
      key: `exports:${id}`,
      maxCount: MAX_EXPORTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const messages = await this.repository.listVisibleMessages(
      this.database,
      id,
    );
    return {
      exported_at: this.clock.getTime(),
      account: await this.accounts.getAccount(id),
      preferences: await this.preferences.getPreferences(id),
      profile: await this.profiles.getOwnProfile(id),
      photos: await this.photos.listOwnPhotos(id),
      verification: await this.verification.getOwnVerification(id),
      wallet: await this.wallets.getWallet(id),
      records: await this.repository.listRecords(this.database, id),
      messages: messages.map(message =>
        presentMessage(message, {
          isVerified,
          sharesPrivateProfile: message.shares_private_profile,
        }),
      ),
    };
  }
}
