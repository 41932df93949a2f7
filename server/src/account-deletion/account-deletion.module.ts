import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { AvatarsModule } from '../avatars/avatars.module.ts';
import { CommunityModule } from '../community/community.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { ProfilesModule } from '../profiles/profiles.module.ts';
import { RelationshipsModule } from '../relationships/relationships.module.ts';
import { ShopModule } from '../shop/shop.module.ts';
import { SupportModule } from '../support/support.module.ts';
import { VerificationModule } from '../verification/verification.module.ts';
import { AccountDeletionController } from './account-deletion.controller.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { ErasureRepository } from './erasure.repository.ts';
import { ErasureService } from './erasure.service.ts';

@Module({
  imports: [
    AccountsModule,
    AuthModule,
    AvatarsModule,
    CommunityModule,
    NotificationsModule,
    PhotosModule,
    ProfilesModule,
    RelationshipsModule,
    ShopModule,
    SupportModule,
    VerificationModule,
  ],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService, ErasureRepository, ErasureService],
  exports: [AccountDeletionService],
})
export class AccountDeletionModule {}
