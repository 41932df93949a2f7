import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { RelationshipsModule } from '../relationships/relationships.module.ts';
import { IdentifierChangeController } from './identifier-change.controller.ts';
import { IdentifierChangeService } from './identifier-change.service.ts';

@Module({
  imports: [AccountsModule, AuthModule, RelationshipsModule],
  controllers: [IdentifierChangeController],
  providers: [IdentifierChangeService],
})
export class IdentifierChangeModule {}
