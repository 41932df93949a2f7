import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { ProfilesModule } from '../profiles/profiles.module.ts';
import { VerificationModule } from '../verification/verification.module.ts';
import { WalletModule } from '../wallet/wallet.module.ts';
import { DataExportController } from './data-export.controller.ts';
import { DataExportRepository } from './data-export.repository.ts';
import { DataExportService } from './data-export.service.ts';

@Module({
  imports: [
    AccountsModule,
    PhotosModule,
    ProfilesModule,
    VerificationModule,
    WalletModule,
  ],
  controllers: [DataExportController],
  providers: [DataExportRepository, DataExportService],
})
export class DataExportModule {}
