import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { AvatarsService } from '../avatars/avatars.service.ts';
import { EntriesService } from '../community/entries.service.ts';
import type { Transaction } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { ProfilesService } from '../profiles/profiles.service.ts';
import { RelationshipsService } from '../relationships/relationships.service.ts';
import { ShopService } from '../shop/shop.service.ts';
import { SupportService } from '../support/support.service.ts';
import { VerificationService } from '../verification/verification.service.ts';
import { ErasureRepository } from './erasure.repository.ts';

@Injectable()
export class ErasureService {
  constructor(
    private readonly repository: ErasureRepository,
    private readonly accounts: AccountsService,
    private readonly avatars: AvatarsService,
    private readonly entries: EntriesService,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly profiles: ProfilesService,
    private readonly relationships: RelationshipsService,
    private readonly sessions: SessionsService,
    private readonly shop: ShopService,
    private readonly support: SupportService,
    private readonly verification: VerificationService,
  ) {}

  /** Idempotent. Leaves the ended chats, which partners can report, to RetentionService. */
  async eraseMemberData(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    // Ending a relationship copies the nickname to ended_connections, so it precedes eraseAttributes.
    await this.relationships.endAllRelationships(
      transaction,
      userId,
      'deleted',
    );
    await this.accounts.eraseAttributes(transaction, userId);
    await this.sessions.deleteSessions(transaction, userId);
    await this.profiles.deleteProfile(transaction, userId);
    await this.photos.deleteAllPhotos(transaction, userId);
    await this.verification.discardSubmission(transaction, userId);
    await this.avatars.deleteAvatarData(transaction, userId);
    await this.shop.deleteShopData(transaction, userId);
    await this.entries.deleteAuthoredEntries(transaction, userId);
    await this.notifications.deleteNotifications(transaction, userId);
    await this.support.deleteRequests(transaction, userId);
    await this.repository.deleteMemberLinks(transaction, userId);
  }
}
