import { Module } from '@nestjs/common';
import { AccountDeletionModule } from '../account-deletion/account-deletion.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { LegalModule } from '../legal/legal.module.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { DocumentPagesController } from './document-pages.controller.ts';
import { PageRenderer } from './page-renderer.ts';

@Module({
  imports: [AccountDeletionModule, AuthModule, LegalModule],
  controllers: [DeletionPageController, DocumentPagesController],
  providers: [PageRenderer],
})
export class PublicPagesModule {}
