import { type DynamicModule, Module, type Type } from '@nestjs/common';
import type { Configuration } from './configuration/configuration.ts';
import { IdentifierChangeModule } from './identifier-change/identifier-change.module.ts';
import { type Adapters, PlatformModule } from './platform.module.ts';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.ts';
import { AccountsModule } from './accounts/accounts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { AvatarsModule } from './avatars/avatars.module.ts';
import { BlocksModule } from './blocks/blocks.module.ts';
import { CatalogModule } from './catalog/catalog.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { CommunityModule } from './community/community.module.ts';
import { DataExportModule } from './data-export/data-export.module.ts';
import { FavoritesModule } from './favorites/favorites.module.ts';
import { FriendRequestsModule } from './friend-requests/friend-requests.module.ts';
import { LegalModule } from './legal/legal.module.ts';
import { MemberProfilesModule } from './member-profiles/member-profiles.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { OperationsModule } from './operations/operations.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { ProfilesModule } from './profiles/profiles.module.ts';
import { PublicPagesModule } from './public-pages/public-pages.module.ts';
import { RegistrationModule } from './registration/registration.module.ts';
import { RelationshipsModule } from './relationships/relationships.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { RetentionModule } from './retention/retention.module.ts';
import { SearchModule } from './search/search.module.ts';
import { ShopModule } from './shop/shop.module.ts';
import { SupportModule } from './support/support.module.ts';
import { VerificationModule } from './verification/verification.module.ts';

export interface ApplicationOptions {
  configuration: Configuration;
  adapters: Adapters;
  additionalModules?: (Type | DynamicModule)[];
}

@Module({
  imports: [
    AccountDeletionModule,
    AccountsModule,
    AuthModule,
    AvatarsModule,
    BlocksModule,
    CatalogModule,
    ChatModule,
    CommunityModule,
    DataExportModule,
    FavoritesModule,
    FriendRequestsModule,
    IdentifierChangeModule,
    LegalModule,
    MemberProfilesModule,
    ModerationModule,
    NotificationsModule,
    OperationsModule,
    PhotosModule,
    ProfilesModule,
    PublicPagesModule,
    RegistrationModule,
    RelationshipsModule,
    ReportsModule,
    RetentionModule,
    SearchModule,
    ShopModule,
    SupportModule,
    VerificationModule,
  ],
})
export class ApplicationModule {
  static register({
    configuration,
    adapters,
    additionalModules = [],
  }: ApplicationOptions): DynamicModule {
    return {
      module: ApplicationModule,
      imports: [
        PlatformModule.register(configuration, adapters),
        ...additionalModules,
      ],
    };
  }
}
